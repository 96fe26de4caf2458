import { type AnyFormApi, useField, useStore } from '@tanstack/react-form';
import { type RefObject, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { FieldBinding } from './useParsedForm';
import type { ValidationIssue } from '../../domain/ValidationError';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ScrollIntoViewContext } from '../screen/ScrollContent';

type FieldError = {
  error: string | undefined;
  onBlur: () => void;
  /** The view to scroll to when Save finds this field invalid. */
  containerRef: RefObject<View | null>;
};

function findFirstInvalidField({ state }: AnyFormApi): string | undefined {
  return Object.keys(state.values).find((name) => state.fieldMeta[name]?.errorMap.onChange);
}

/** An error shows after the field's first blur or the first Save, then follows each change. */
export function useFieldError<Value>({ api, name, submitIssue }: FieldBinding<Value>): FieldError {
  const formatter = useFormatter();
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const containerRef = useRef<View>(null);
  const field = useField({ form: api, name });
  const submitCount = useStore(api.store, (state) => state.submissionAttempts);
  const isSubmitting = useStore(api.store, (state) => state.isSubmitting);

  useEffect(() => {
    const isScrollTarget = submitIssue !== undefined || findFirstInvalidField(api) === name;
    if (submitCount > 0 && !isSubmitting && isScrollTarget && containerRef.current) {
      scrollIntoView?.(containerRef.current);
    }
  }, [api, name, submitCount, isSubmitting, submitIssue, scrollIntoView]);

  const { isBlurred, errorMap } = field.state.meta;
  const parseIssue: ValidationIssue | undefined =
    isBlurred || submitCount > 0 ? errorMap.onChange : undefined;
  const issue = submitIssue ?? parseIssue;
  return {
    error: issue && describeIssue(issue, formatter),
    containerRef,
    onBlur() {
      field.handleBlur();
      void field.validate('change');
    },
  };
}
