import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from './useIsCompact';
import { tryParse } from '../../domain/parsing';
import { DECIMAL_KEY, parseKeypadQuantity } from '../../domain/piecework/keypadInput';
import { calculatePieceAmount } from '../../domain/piecework/pieceAmount';
import type { WorkType } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { UNIT_LABELS } from '../../i18n/labels';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

type QuantityDisplayProps = { quantityText: string; workType: WorkType | null };

export function QuantityDisplay({ quantityText, workType }: QuantityDisplayProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney, separators } = useFormatter();
  const isCompact = useIsCompact();
  const digits = quantityText.replace(DECIMAL_KEY, separators.decimal) || '0';
  const unit = workType ? t(UNIT_LABELS[workType.unit]) : '';
  const amount =
    workType &&
    tryParse(() => {
      const quantityThousandths = parseKeypadQuantity(quantityText);
      return formatMoney(calculatePieceAmount({ ...workType, quantityThousandths }));
    });
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={[t`Quantity`, `${digits} ${unit}`.trim(), amount].filter(Boolean).join(', ')}
      style={styles.display}
    >
      <Text variant={isCompact ? 'title' : 'display'} color={quantityText ? 'text' : 'textMuted'}>
        {digits}
      </Text>
      <Text color="textMuted">{unit}</Text>
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color="primary"
        isTabular
        style={styles.amount}
      >
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  amount: { marginStart: 'auto', flexShrink: 1 },
});
