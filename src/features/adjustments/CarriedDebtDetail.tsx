import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { MoneyAdjustment, Period, Worker } from '../../domain/records';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { CARRIED_DEBT_LABEL } from '../../i18n/payLabels';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { SummaryCard } from '../../ui/SummaryCard';
import { Text } from '../../ui/Text';
import { ClosedDateBanner } from '../shared/ClosedPeriodBanner';
import { ADJUSTMENT_DELETION } from '../shared/entryDeletions';
import { usePeriodLabel } from '../shared/usePeriodLabel';
import { useUndoableDelete } from '../shared/useUndoableDelete';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

type CarriedDebtDetailProps = {
  debt: MoneyAdjustment;
  sourcePeriod: Period;
  workers: readonly Worker[];
};

export function CarriedDebtDetail({
  debt: { id, workerId, date, amount },
  sourcePeriod,
  workers,
}: CarriedDebtDetailProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatPeriod = usePeriodLabel();
  const { getWorker } = useWorkerDirectory(workers);
  const deleteAdjustment = useUndoableDelete(ADJUSTMENT_DELETION);
  const period = formatPeriod(sourcePeriod);
  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t`If you delete it, the amount is owed again for ${period}.`}
      </Text>
      <Button
        label={t`Delete entry`}
        icon={Trash}
        variant="danger"
        onPress={() => deleteAdjustment(id, navigation.goBack)}
      />
    </>
  );
  return (
    <Screen title={t(CARRIED_DEBT_LABEL)} isForm footer={footer}>
      <ClosedDateBanner date={date} />
      <SummaryCard
        label={getWorker(workerId).label}
        value={formatter.formatMoney(amount)}
        figures={[
          { label: t`Owed for`, value: period },
          { label: t`Date`, value: formatter.formatDate(date, 'withYear') },
        ]}
      />
      <Banner
        tone="info"
        icon={Info}
        message={describeIssue({ code: 'carriedDebtNotEditable' }, formatter)}
      />
      <RowCard>
        <ListRow
          leading={<IconTile icon={ReceiptText} tone="primary" />}
          title={t`Payslip`}
          subtitle={period}
          hasChevron
          onPress={() => navigation.navigate('Payslip', { periodId: sourcePeriod.id, workerId })}
        />
      </RowCard>
    </Screen>
  );
}
