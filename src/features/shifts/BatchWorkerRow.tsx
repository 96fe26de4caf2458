import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isAbsenceChoice, type ShiftBatchRow } from './shiftBatchDraft';
import type { ShiftBatchForm } from './useShiftBatchForm';
import type { WorkerEntryIssue } from '../../domain/issues/entryIssue';
import { endsNextDay, getClockMinutes } from '../../domain/shifts/shiftLength';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { ABSENCE_KIND_LABELS } from '../../i18n/labels';
import { Banner } from '../../ui/Banner';
import { CheckboxMark } from '../../ui/CheckboxMark';
import { ListRow, type ListRowProps } from '../../ui/list/ListRow';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type BatchWorkerRowProps = ShiftBatchRow & {
  issue: WorkerEntryIssue | undefined;
  onEdit: ShiftBatchForm['editWorkers'];
  onOpen: (workerId: string) => void;
};

/** Two controls: the name opens the worker's sheet, and the checkbox toggles the shift. */
export const BatchWorkerRow = memo(function BatchWorkerRow({
  worker,
  choice,
  times,
  hasOwnTimes,
  issue,
  onEdit,
  onOpen,
}: BatchWorkerRowProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const name = worker.label;
  const isChecked = choice === 'shift';

  function describeChoice(): Partial<ListRowProps> {
    if (isAbsenceChoice(choice)) {
      const badge = { label: t(ABSENCE_KIND_LABELS[choice]), tone: ENTRY_ICONS[choice].tone };
      return { subtitle: t`Absent`, badge };
    }
    if (!isChecked) {
      const hint = worker.wasInPreviousCrew && t`Tap to mark absent`;
      return { subtitle: joinDetails(t`Not working`, hint) };
    }
    const hours = formatter.formatHours(getClockMinutes(times));
    if (!hasOwnTimes) {
      return { subtitle: hours };
    }
    const timesText = formatter.formatShiftTimes(times);
    // The "next day" suffix leaves no width for the hours on the same line.
    return endsNextDay(times)
      ? { subtitle: timesText, subtitleColor: 'info', detail: hours }
      : { subtitle: joinDetails(timesText, hours), subtitleColor: 'info' };
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.details}>
          <ListRow
            {...describeChoice()}
            leading={<WorkerAvatar worker={worker} />}
            title={name}
            onPress={() => {
              Keyboard.dismiss();
              onOpen(worker.id);
            }}
          />
        </View>
        <Touchable
          role="checkbox"
          label={t`Shift for ${name}`}
          aria-checked={isChecked}
          onPress={() => onEdit([worker.id], { choice: isChecked ? 'none' : 'shift' })}
          style={styles.checkbox}
        >
          <CheckboxMark isChecked={isChecked} />
        </Touchable>
      </View>
      {issue && (
        <View style={styles.issue}>
          <Banner tone="danger" message={describeIssue(issue, formatter)} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The checkbox's target covers the end padding of ListRow.
  details: { flex: 1, marginEnd: -SPACING.lg },
  checkbox: { justifyContent: 'center', paddingHorizontal: 14 },
  issue: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
