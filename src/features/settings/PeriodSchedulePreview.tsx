import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { previewPeriodSchedule } from '../../database/periods/changePeriodSchedule';
import { addDays, containsDate, countDays, TENTHS_PER_DAY } from '../../domain/dates';
import { getScheduledRange } from '../../domain/periods/schedule';
import type { PeriodSchedule } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { Banner } from '../../ui/Banner';
import { RowCard } from '../../ui/Card';
import { ListRow } from '../../ui/list/ListRow';
import { Section } from '../../ui/list/SectionHeader';
import { ReadFailureState } from '../../ui/states/ReadFailureState';
import { Skeleton } from '../../ui/states/Skeleton';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { usePeriodLabel } from '../shared/usePeriodLabel';

const MAX_ROW_COUNT = 8;

export function PeriodSchedulePreview({ schedule }: { schedule: PeriodSchedule }): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatDays } = useFormatter();
  const formatPeriod = usePeriodLabel();
  const today = useToday();
  const query = useDatabaseQuery(previewPeriodSchedule, schedule);
  if (!query.data) {
    return query.isError ? <ReadFailureState onRetry={query.retry} /> : <Skeleton />;
  }

  const { ranges, entryCount, fixedEndDate } = query.data;
  const remainingCount = ranges.length - MAX_ROW_COUNT;
  const lastRange = ranges.at(-1);
  const date = fixedEndDate && formatDate(fixedEndDate, 'withYear');
  return (
    <>
      <Section
        title={t`Open periods after saving`}
        caption={
          entryCount > 0
            ? t`${plural(entryCount, {
                one: '# entry is kept, in the period of its date.',
                other: '# entries are kept, each in the period of its date.',
              })}`
            : undefined
        }
      >
        <RowCard>
          {ranges.slice(0, MAX_ROW_COUNT).map((range) => (
            <ListRow
              key={range.startDate}
              title={formatPeriod(range)}
              subtitle={joinDetails(
                formatDays(countDays(range) * TENTHS_PER_DAY),
                range.isShort && t`Short period`,
              )}
              subtitleColor={range.isShort ? 'warning' : undefined}
              badge={
                containsDate(range, today)
                  ? { label: t({ message: 'Current', context: 'pay period' }), tone: 'primary' }
                  : undefined
              }
            />
          ))}
          {remainingCount <= 0 && lastRange && (
            <ListRow
              title={formatPeriod(getScheduledRange(schedule, addDays(lastRange.endDate, 1)))}
              titleColor="textMuted"
              subtitle={t`Next period`}
            />
          )}
          {remainingCount > 0 && (
            <ListRow
              title={t`${plural(remainingCount, { one: '# more period', other: '# more periods' })}`}
              titleColor="textMuted"
            />
          )}
        </RowCard>
      </Section>
      {date !== null && (
        <Banner
          tone="neutral"
          icon={Lock}
          message={t`Nothing changes up to ${date}, the end of the last closed or paid period.`}
        />
      )}
    </>
  );
}
