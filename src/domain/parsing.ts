import { ValidationError } from './ValidationError';

/** The parser of a picker field that starts empty. */
export function requireChoice<Value>(value: Value | null): Value {
  if (value === null) {
    throw new ValidationError({ code: 'required' });
  }
  return value;
}

/** Returns null instead of throwing a ValidationError, for previews of incomplete input. */
export function tryParse<Value>(parse: () => Value): Value | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof ValidationError) {
      return null;
    }
    throw error;
  }
}
