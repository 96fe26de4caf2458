import { useDeferredValue, useMemo } from 'react';

import { ValidationError, type ValidationIssue } from '../../domain/ValidationError';
import { type ListedName, parseNameList } from '../../domain/workers/parseNameList';

type NameList = { names: ListedName[]; issue?: ValidationIssue };

/** Parses `text` for the preview in a deferred render, so that a long list does not delay typing. */
export function useNameList(text: string, existingNames: readonly string[]): NameList {
  const deferredText = useDeferredValue(text);
  return useMemo(() => {
    try {
      return { names: parseNameList(deferredText, existingNames) };
    } catch (error) {
      if (error instanceof ValidationError) {
        return { names: [], issue: error.issue };
      }
      throw error;
    }
  }, [deferredText, existingNames]);
}
