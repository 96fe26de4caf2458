import { listWorkTypes } from './listWorkTypes';
import { assertInRange, getPriceRule } from '../../domain/numbers/numberRules';
import { assertWorkTypeNameUnique } from '../../domain/piecework/assertWorkTypeNameUnique';
import type { WorkType } from '../../domain/records';
import { MAX_NAME_LENGTH, parseRequiredText } from '../../domain/textRules';
import { ValidationError } from '../../domain/ValidationError';
import { requireRecord } from '../entries/requireRecord';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

type WorkTypeInput = Pick<WorkType, 'name' | 'unit' | 'unitPrice'> & {
  /** The work type to edit; omitted for a new one. */
  workTypeId?: string;
};

export function saveWorkType(
  context: DatabaseContext,
  { workTypeId, name, unit, unitPrice }: WorkTypeInput,
): Promise<WorkType> {
  return runTransaction(context, async (context) => {
    const { currency } = await getSettings(context);
    const workTypes = await listWorkTypes(context);
    const previousWorkType = workTypeId
      ? requireRecord(workTypes.find(({ id }) => id === workTypeId))
      : undefined;
    const workType: WorkType = {
      id: previousWorkType?.id ?? context.generateId(),
      name: parseRequiredText(name, MAX_NAME_LENGTH),
      unit,
      unitPrice,
      archivedAt: previousWorkType?.archivedAt ?? null,
    };
    assertInRange(unitPrice, getPriceRule(currency));
    assertWorkTypeNameUnique(workType, workTypes);
    if (previousWorkType?.hasEntries && previousWorkType.unit !== unit) {
      throw new ValidationError({ code: 'workTypeUnitLocked' });
    }
    await context.database
      .insertInto('workType')
      .values(workType)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ name: workType.name, unit, unitPrice }),
      )
      .execute();
    return workType;
  });
}
