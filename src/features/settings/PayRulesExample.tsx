import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import {
  calculatePayRulesExample,
  EXAMPLE_HOURLY_RATE,
  EXAMPLE_SALARY,
} from '../../domain/pay/calculatePayRulesExample';
import type { PayRules } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Card, RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Section } from '../../ui/list/SectionHeader';
import { Text } from '../../ui/Text';
import { ENTRY_ICONS } from '../shared/entryIcons';

function ExampleRows({ rules }: { rules: PayRules }): ReactNode {
  const { t } = useLingui();
  const { formatDecimal, formatHours, formatMoney } = useFormatter();
  const { workedMinutes, overtimeMinutes, dayPay, absenceDeduction } =
    calculatePayRulesExample(rules);
  const hours = formatHours(workedMinutes);
  const rate = formatMoney(EXAMPLE_HOURLY_RATE);
  const multiplier = formatDecimal(rules.overtimeMultiplierHundredths, 2);
  const salary = formatMoney(EXAMPLE_SALARY);
  const { workdaysPerMonth } = rules;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile {...ENTRY_ICONS.shift} />}
        title={t`A day of ${hours}`}
        subtitle={`${formatHours(workedMinutes - overtimeMinutes)} × ${rate}`}
        detail={`+ ${formatHours(overtimeMinutes)} × ${rate} × ${multiplier}`}
        value={formatMoney(dayPay)}
      />
      <ListRow
        leading={<IconTile {...ENTRY_ICONS.unexcused} />}
        title={t`One day absent`}
        subtitle={t`${salary} a month ÷ ${workdaysPerMonth}`}
        value={formatMoney(-absenceDeduction)}
      />
    </RowCard>
  );
}

/** `rules` is null while a field is invalid. */
export function PayRulesExample({ rules }: { rules: PayRules | null }): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Example`}>
      {rules ? (
        <ExampleRows rules={rules} />
      ) : (
        <Card>
          <Text color="textMuted">{t`Check the numbers above to see an example.`}</Text>
        </Card>
      )}
    </Section>
  );
}
