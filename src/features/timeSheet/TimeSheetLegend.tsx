import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ABSENCE_KINDS } from '../../domain/records';
import { ABSENCE_KIND_LABELS, ABSENCE_MARKS, PIECEWORK_MARK } from '../../i18n/labels';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { ENTRY_ICONS } from '../shared/entryIcons';

export function TimeSheetLegend({ isPinned }: { isPinned?: boolean }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={[styles.badges, !isPinned && styles.belowRows]}>
      <View style={styles.overtime}>
        <Icon icon={Plus} color="onPrimary" size={12} />
        <Text variant="badge" color="onPrimary">{t`Overtime`}</Text>
      </View>
      <Badge label={`${t(PIECEWORK_MARK)} ${t`Piecework`}`} tone="primary" />
      <View style={styles.badges}>
        {ABSENCE_KINDS.map((kind) => (
          <Badge
            key={kind}
            label={`${t(ABSENCE_MARKS[kind])} ${t(ABSENCE_KIND_LABELS[kind])}`}
            tone={ENTRY_ICONS[kind].tone}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  belowRows: { paddingTop: SPACING.md },
  overtime: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
