import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CalendarDate, getDateParts } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { useToday } from '../shared/TodayProvider';

export function DayHeader({ date }: { date: CalendarDate }): ReactNode {
  const styles = useStyles();
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const isToday = date === today;
  return (
    <View accessible aria-label={formatRelativeDate(date, today)} style={styles.header}>
      <Text variant="badge" color={isToday ? 'primary' : 'textMuted'}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="label" color={isToday ? 'primary' : 'text'} isTabular>
        {getDateParts(date).day}
      </Text>
      {isToday && <View style={styles.underline} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  underline: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
