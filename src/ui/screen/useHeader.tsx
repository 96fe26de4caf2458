import { useLingui } from '@lingui/react/macro';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useRef } from 'react';

import { type IconAction, IconButton } from '../IconButton';

export type HeaderOptions = {
  /** Null hides the header; the screen then draws its own title. */
  title: string | null;
  /** Shows Close in place of Back. */
  isForm?: boolean;
  headerAction?: IconAction;
};

export function useHeader({ title, isForm, headerAction }: HeaderOptions): void {
  const { t } = useLingui();
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const backLabel = isForm ? t({ message: 'Close', context: 'dismiss' }) : t`Back`;
  const { label, icon, onPress } = headerAction ?? {};

  // setOptions re-renders the navigator, so a new onPress identity must not trigger it.
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title: title ?? '',
      headerShown: title !== null,
      headerLeft:
        title === null
          ? undefined
          : () => (
              <IconButton
                label={backLabel}
                icon={isForm ? X : ChevronLeft}
                size={26}
                onPress={navigation.goBack}
              />
            ),
      headerRight:
        label && icon
          ? () => <IconButton label={label} icon={icon} onPress={() => onPressRef.current?.()} />
          : undefined,
    });
  }, [navigation, title, isForm, backLabel, label, icon]);
}
