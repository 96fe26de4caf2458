import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';

const ICONS: readonly IconTileProps[] = [
  { icon: HardHat, tone: 'warning' },
  { icon: Clock, tone: 'info' },
  { icon: Banknote, tone: 'primary' },
];

export function WelcomeCard(): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.icons}>
        {ICONS.map((iconProps) => (
          <View key={iconProps.tone} style={styles.iconFrame}>
            <IconTile {...iconProps} size={52} />
          </View>
        ))}
      </View>
      <Text role="heading" variant="title" color="onSummaryCard">{t`Add your first worker`}</Text>
      <Text color="summaryCardMuted" style={styles.message}>
        {t`Log shifts and piecework, and see what everyone has earned as you go. No account or internet needed.`}
      </Text>
      <Button
        label={t`Add worker`}
        icon={UserPlus}
        variant="accent"
        onPress={() => navigation.navigate('WorkerForm', { opensListOnSave: true })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: 20,
    borderRadius: RADII.summaryCard,
    backgroundColor: colors.summaryCard,
  },
  icons: { flexDirection: 'row', marginBottom: SPACING.xs },
  iconFrame: {
    marginEnd: -10,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.summaryCardOutline,
    overflow: 'hidden',
  },
  message: { marginBottom: SPACING.sm },
}));
