import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../useConfirm';
import { type FormOptions, type ParsedForm, type Parsers, useParsedForm } from './useParsedForm';

export type ScreenForm<Values> = ParsedForm<Values> & {
  /** Leaves the screen without asking, by `navigate` or by going back. */
  close: (navigate?: () => void) => void;
};

/** The form of a whole screen: leaving with unsaved changes asks first. */
export function useScreenForm<Values extends object, FieldParsers extends Parsers<Values>>(
  options: FormOptions<Values, FieldParsers>,
): ScreenForm<Values> {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useParsedForm(options);
  const isClosedRef = useRef(false);

  usePreventRemove(form.isDirty, async ({ data }) => {
    const canLeave =
      isClosedRef.current ||
      (await confirm({
        title: t`Discard changes?`,
        message: t`What you entered has not been saved.`,
        confirmLabel: t`Discard`,
        cancelLabel: t`Keep editing`,
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    ...form,
    submit() {
      // The button stays on screen during the closing transition.
      if (!isClosedRef.current) {
        form.submit();
      }
    },
    close(navigate = navigation.goBack) {
      isClosedRef.current = true;
      if (navigation.isFocused()) {
        navigate();
      }
    },
  };
}
