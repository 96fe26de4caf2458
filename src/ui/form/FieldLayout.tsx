import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { CONTROL_HEIGHT, createThemedStyles, RADII, SPACING } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

export type FieldTexts = { label: string; hint?: string };

type FieldLayoutProps = FieldTexts & { error?: string; ref?: Ref<View>; children: ReactNode };

export function FieldLayout({ label, hint, error, ref, children }: FieldLayoutProps): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error && `${label}, ${error}`);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="label" style={styles.text}>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <View accessible role="alert" style={[styles.error, styles.text]}>
          <Icon icon={CircleAlert} color="danger" size={18} />
          <Text variant="captionStrong" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  text: { paddingHorizontal: 2 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the added border width, so the content does not move.
  focusedBox: {
    borderWidth: 2,
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderColor: colors.primary,
  },
  invalidBox: {
    borderWidth: 2,
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderColor: colors.danger,
  },
}));
