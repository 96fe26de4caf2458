import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { Selection } from './quickEntryState';
import type { CalendarDate } from '../../domain/dates';
import type { Unit } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useToday } from '../shared/TodayProvider';

export const TILE_INSET = SPACING.xs;

type DayTotal = { quantityThousandths: number; unit: Unit };

export type Choice = {
  id: string;
  title: string;
  detail?: string;
  /** Null while unknown. */
  total: DayTotal | null;
  isSelected: boolean;
  /** Applied to the selection when the tile is pressed. */
  changes: Partial<Selection>;
};

type ChoiceTileProps = { choice: Choice; date: CalendarDate; onPress: () => void };

export function ChoiceTile({ choice, date, onPress }: ChoiceTileProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatQuantity } = useFormatter();
  const today = useToday();

  function formatTotal({ quantityThousandths, unit }: DayTotal): string {
    if (quantityThousandths === 0) {
      return t`Nothing yet`;
    }
    const quantity = formatQuantity(quantityThousandths, unit);
    return date === today ? t`${quantity} today` : quantity;
  }

  const { title, detail, total, isSelected } = choice;
  const caption = joinDetails(detail, total && formatTotal(total));
  return (
    <Touchable
      role="radio"
      label={`${title}, ${caption}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text variant="label" numberOfLines={3}>
        {title}
      </Text>
      {/* One line, so that a growing total never moves the tiles below it. */}
      <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: TILE_INSET,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
