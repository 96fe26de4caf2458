import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme';

type InfoCardProps = Omit<IconTileProps, 'size'> & { title: string; paragraphs: readonly string[] };

export function InfoCard({ title, paragraphs, ...iconProps }: InfoCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile {...iconProps} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textMuted" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  paragraph: { marginTop: SPACING.sm },
});
