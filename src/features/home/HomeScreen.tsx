import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CurrentPeriodCard } from './CurrentPeriodCard';
import { HomeMenu } from './HomeMenu';
import { HomeTasks } from './HomeTasks';
import { loadHome } from './loadHome';
import { WelcomeCard } from './WelcomeCard';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { QueryFallback } from '../shared/QueryFallback';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const today = useToday();
  const query = useDatabaseQuery(loadHome);
  const { data } = query;
  if (!data) {
    return <QueryFallback title={null} query={query} />;
  }
  return (
    <Screen title={null}>
      <Text role="heading" variant="title" style={styles.title}>
        {data.hasWorkers ? formatDate(today, 'withLongWeekday') : t`Welcome`}
      </Text>
      {data.hasWorkers ? <CurrentPeriodCard data={data} /> : <WelcomeCard />}
      <HomeTasks data={data} />
      <HomeMenu data={data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
