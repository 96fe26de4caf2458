import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { IconTile, type IconTileProps } from '../IconTile';
import { Text } from '../Text';
import { type Action, TextButton } from '../TextButton';
import { SPACING } from '../theme';

const CONTENT_WIDTH = 284;

export type EmptyStateProps = Omit<IconTileProps, 'size'> & {
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: Action;
};

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const maxWidth = CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={[styles.texts, { maxWidth }]}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      <View style={[styles.actions, { maxWidth }]}>
        {action && <Button {...action} />}
        {secondaryAction && <TextButton {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2 * SPACING.xl,
  },
  texts: { gap: SPACING.sm, width: '100%' },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm, width: '100%' },
});
