import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { type Action, TextButton } from '../TextButton';
import { SPACING } from '../theme';

export type SectionHeaderProps = {
  title: string;
  value?: string;
  caption?: string;
  action?: Action;
};

export function SectionHeader({ title, value, caption, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, action && styles.withAction]}>
      <View style={styles.row}>
        <Text role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="message" color="textMuted" isTabular>
            {value}
          </Text>
        )}
        {action && <TextButton {...action} />}
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** A heading with its content, for screens that are not lists. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  // The action's 44 pt target supplies the vertical space.
  withAction: { paddingTop: 0, paddingBottom: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  // With flexShrink, Yoga gives a row's only flexible child a basis of 0, so nothing would wrap.
  title: { flexGrow: 1, maxWidth: '100%' },
});
