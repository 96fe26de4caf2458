import { useCallback, useState } from 'react';
import type { TextInput } from 'react-native';

export type FocusOrder = {
  /** A null `input` unregisters the field. */
  registerInput: (name: string, input: TextInput | null) => void;
  findNextInput: (name: string) => TextInput | null;
};

/** Orders a form's mounted text inputs by `fieldNames`. */
export function useFocusOrder(fieldNames: readonly string[]): FocusOrder {
  const [inputs, setInputs] = useState<Record<string, TextInput | null>>({});
  return {
    registerInput: useCallback(
      (name, input) => setInputs((previous) => ({ ...previous, [name]: input })),
      [],
    ),
    findNextInput(name) {
      const laterNames = fieldNames.slice(fieldNames.indexOf(name) + 1);
      return laterNames.map((laterName) => inputs[laterName]).find(Boolean) ?? null;
    },
  };
}
