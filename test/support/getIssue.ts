import { ValidationError } from '../../src/domain/ValidationError';

/** Returns the issue that the synchronous `operation` throws, or undefined if it returns. */
export function getIssue(operation) {
  try {
    operation();
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) {
      return error.issue;
    }
    throw error;
  }
}
