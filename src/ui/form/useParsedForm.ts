import { type AnyFormApi, useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';

import { type FocusOrder, useFocusOrder } from './useFocusOrder';
import { ValidationError, type ValidationIssue } from '../../domain/ValidationError';
import { useServices } from '../../services/ServicesContext';

/** A parser turns what was typed into what is saved, or throws a ValidationError. */
export type Parsers<Values> = {
  [Name in keyof Values]?: (value: Values[Name], values: Values) => unknown;
};

type ParsedValues<Values, FieldParsers> = {
  [Name in keyof Values]: FieldParsers extends Record<
    Name,
    (...parameters: never[]) => infer Parsed
  >
    ? Parsed
    : Values[Name];
};

export type FormOptions<Values, FieldParsers> = {
  /** Read once, on mount. List them in screen order, which Next and scrolling to an error follow. */
  defaultValues: Values;
  parsers: FieldParsers;
  /** Shows an issue thrown by `onSubmit` beside a field. Other errors appear above the button. */
  issueFields?: Partial<Record<ValidationIssue['code'], keyof NoInfer<Values>>>;
  onSubmit: (values: ParsedValues<Values, FieldParsers>) => Promise<void>;
};

/** Connects a field component to one value of a form. */
export type FieldBinding<Value> = {
  api: AnyFormApi;
  name: string;
  value: Value;
  setValue: (value: Value) => void;
  submitIssue: ValidationIssue | undefined;
  focusOrder: FocusOrder;
};

export type FormStatus = {
  isDirty: boolean;
  isSubmitting: boolean;
  /** The last error from `onSubmit` that belongs to no field. */
  formError: unknown;
  submit: () => void;
};

export type ParsedForm<Values> = FormStatus & {
  values: Values;
  fields: { [Name in keyof Values]: FieldBinding<Values[Name]> };
  clearSubmitError: () => void;
};

function parseValues<Values extends object>(
  values: Values,
  parsers: Parsers<Values>,
): { parsedValues: Record<keyof Values, unknown>; issues: Record<string, ValidationIssue> } {
  const parsedValues: Record<keyof Values, unknown> = { ...values };
  const issues: Record<string, ValidationIssue> = {};
  for (const name of Object.keys(parsers) as (keyof Values & string)[]) {
    try {
      parsedValues[name] = parsers[name]?.(values[name], values);
    } catch (error) {
      if (!(error instanceof ValidationError)) {
        throw error;
      }
      issues[name] = error.issue;
    }
  }
  return { parsedValues, issues };
}

/** A TanStack form whose field rules are declared once, as parsers. */
export function useParsedForm<Values extends object, FieldParsers extends Parsers<Values>>({
  parsers,
  issueFields,
  onSubmit,
  ...options
}: FormOptions<Values, FieldParsers>): ParsedForm<Values> {
  const { playHaptic } = useServices();
  const [defaultValues] = useState(options.defaultValues);
  const [submitError, setSubmitError] = useState<unknown>(null);
  // A ref, since the second press of a double tap can arrive before the next render.
  const isSubmittingRef = useRef(false);

  const api = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: {
      onChange({ value }) {
        const { issues } = parseValues(value, parsers);
        return Object.keys(issues).length > 0 ? { fields: issues } : undefined;
      },
    },
    onSubmitInvalid: () => playHaptic('error'),
    async onSubmit({ value }) {
      try {
        await onSubmit(
          parseValues(value, parsers).parsedValues as ParsedValues<Values, FieldParsers>,
        );
      } catch (error) {
        playHaptic('error');
        setSubmitError(error);
      }
    },
  });
  const values = useStore(api.store, (state) => state.values);
  const isSubmitting = useStore(api.store, (state) => state.isSubmitting);
  const focusOrder = useFocusOrder(Object.keys(values));

  const submitIssue = submitError instanceof ValidationError ? submitError.issue : undefined;
  const issueFieldName = submitIssue && issueFields?.[submitIssue.code];

  function bindField(name: string, value: unknown): FieldBinding<unknown> {
    const untypedApi: AnyFormApi = api;
    return {
      api,
      name,
      value,
      focusOrder,
      submitIssue: name === issueFieldName ? submitIssue : undefined,
      setValue(nextValue) {
        setSubmitError(null);
        untypedApi.setFieldValue(name, nextValue);
      },
    };
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(null);
    await api.handleSubmit();
    isSubmittingRef.current = false;
  }

  const fieldEntries = Object.entries(values).map(([name, value]) => [
    name,
    bindField(name, value),
  ]);
  return {
    values,
    fields: Object.fromEntries(fieldEntries) as ParsedForm<Values>['fields'],
    isDirty: JSON.stringify(values) !== JSON.stringify(defaultValues),
    isSubmitting,
    formError: issueFieldName ? null : submitError,
    submit,
    clearSubmitError: () => setSubmitError(null),
  };
}
