import { ValidationError } from '../../domain/ValidationError';

/** An open form or an Undo toast can refer to a record that has been deleted since. */
export function requireRecord<Row>(record: Row | null | undefined): Row {
  if (record === null || record === undefined) {
    throw new ValidationError({ code: 'recordDeleted' });
  }
  return record;
}
