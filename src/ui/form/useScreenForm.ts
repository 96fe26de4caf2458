import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';
import { type FormOptions, type ParsedForm, type Parsers, useParsedForm } from './useParsedForm';

export type ScreenForm<Values> = ParsedForm<Values> & {
  /** Leaves the screen without asking, by `navigate` or by going back. */
  close: (navigate?: () => void) => void;
};

/** The form of a whole screen: leaving with unsaved changes asks first. */
export function useScreenForm<Values extends object, FieldParsers extends Parsers<Values>>(
  options: FormOptions<Values, FieldParsers>,
): ScreenForm<Values> {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const form = useParsedForm(options);
  const isClosedRef = useRef(false);

  // Another screen can remove the error's cause, for example by reopening the period.
  const { clearSubmitError } = form;
  useEffect(() => navigation.addListener('blur', clearSubmitError), [navigation, clearSubmitError]);

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (isClosedRef.current || (await confirmDiscard())) {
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
