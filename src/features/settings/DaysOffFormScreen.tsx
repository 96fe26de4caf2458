import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useSettingsForm } from './useSettingsForm';
import { WEEKDAYS } from './weekdays';
import { updateSettings } from '../../database/settings/updateSettings';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Banner } from '../../ui/Banner';
import { RowCard } from '../../ui/Card';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';

export function DaysOffFormScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const saveSettings = useDatabaseMutation(updateSettings);
  const form = useSettingsForm({
    defaultValues: { daysOff: useSettings().daysOff },
    parsers: {},
    onSubmit: (values) => saveSettings(values),
  });
  const { value: daysOff, setValue: setDaysOff } = form.fields.daysOff;

  function toggleWeekday(weekday: number): void {
    setDaysOff(
      daysOff.includes(weekday)
        ? daysOff.filter((dayOff) => dayOff !== weekday)
        : [...daysOff, weekday].sort(),
    );
  }

  return (
    <Screen title={t`Days off`} isForm footer={<SubmitButton form={form} label={t`Save`} />}>
      <Banner
        tone="neutral"
        icon={Info}
        message={t`A new absence of several days skips these days. You can still log work on them.`}
      />
      <RowCard>
        {WEEKDAYS.map(({ date, weekday }) => (
          <ListRow
            key={weekday}
            title={formatDate(date, 'longWeekday')}
            isChecked={daysOff.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
