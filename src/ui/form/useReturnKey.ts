import { useLingui } from '@lingui/react/macro';
import { type RefObject, useLayoutEffect, useRef } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

import type { FieldBinding } from './useParsedForm';

/** Returns the input's props for Next, or for Done if no text field follows it. */
export function useReturnKey(
  { name, focusOrder }: FieldBinding<string>,
  { inputMode, multiline }: Pick<TextInputProps, 'inputMode' | 'multiline'>,
): TextInputProps & { ref: RefObject<TextInput | null> } {
  const { t } = useLingui();
  const ref = useRef<TextInput>(null);
  const { registerInput, findNextInput } = focusOrder;

  // A layout effect, so that the key is set before autoFocus opens the keyboard.
  useLayoutEffect(() => {
    registerInput(name, ref.current);
    return () => registerInput(name, null);
  }, [name, registerInput]);

  if (multiline) {
    return { ref };
  }
  if (Platform.OS === 'ios' && (inputMode === 'numeric' || inputMode === 'decimal')) {
    // A number pad has no return key. Its toolbar button cannot change its label after mount.
    return { ref, inputAccessoryViewButtonLabel: t`Done` };
  }
  const nextInput = findNextInput(name);
  if (!nextInput) {
    return { ref, enterKeyHint: 'done' };
  }
  return {
    ref,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInput.focus(),
  };
}
