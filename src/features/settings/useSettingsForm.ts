import { useLingui } from '@lingui/react/macro';

import type { FormOptions, ParsedForm, Parsers } from '../../ui/form/useParsedForm';
import { type ScreenForm, useScreenForm } from '../../ui/form/useScreenForm';
import { useDismissToastOnMount } from '../../ui/toast/useDismissToastOnMount';
import { useFeedback } from '../shared/useFeedback';

/** A screen form that closes after Save, and calls `onSubmit` only if a value changed. */
export function useSettingsForm<Values extends object, FieldParsers extends Parsers<Values>>(
  options: FormOptions<Values, FieldParsers>,
): ParsedForm<Values> {
  const { t } = useLingui();
  const { showSuccess } = useFeedback();
  // The previous form's "Settings saved" toast would suggest that this form needs no Save.
  useDismissToastOnMount();

  const form: ScreenForm<Values> = useScreenForm<Values, FieldParsers>({
    ...options,
    async onSubmit(values) {
      if (form.isDirty) {
        await options.onSubmit(values);
        showSuccess(t`Settings saved`);
      }
      form.close();
    },
  });
  return form;
}
