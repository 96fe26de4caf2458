import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { tryParse } from '../../domain/parsing';
import { calculatePieceAmount, QUANTITY_RULE } from '../../domain/piecework/pieceAmount';
import type { Unit } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ResultCard } from '../../ui/form/ResultCard';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { ENTRY_ICONS } from '../shared/entryIcons';

type PieceAmountCardProps = { quantityText: string; priceText: string; unit: Unit };

export function PieceAmountCard({
  quantityText,
  priceText,
  unit,
}: PieceAmountCardProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatQuantity } = useFormatter();
  const { parseNumber, parsePrice } = useNumberInput();
  const result = tryParse(() => {
    const quantityThousandths = parseNumber(quantityText, QUANTITY_RULE);
    const unitPrice = parsePrice(priceText);
    return {
      formula: `${formatQuantity(quantityThousandths, unit)} × ${formatMoney(unitPrice)}`,
      amount: formatMoney(calculatePieceAmount({ quantityThousandths, unitPrice })),
    };
  });
  return (
    <ResultCard
      {...ENTRY_ICONS.piecework}
      title={t`Amount`}
      subtitle={result?.formula}
      value={result?.amount ?? null}
    />
  );
}
