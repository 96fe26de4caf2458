import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShiftTimesSheet } from './ShiftTimesSheet';
import type { ShiftBatchForm } from './useShiftBatchForm';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Columns } from '../../ui/Columns';
import { FieldLayout } from '../../ui/form/FieldLayout';
import { SelectBox } from '../../ui/form/SelectBox';
import { TimeInput } from '../../ui/form/TimeInput';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';

/** A worker with other times, such as a night guard, keeps them until "Same for all" is pressed. */
export function CrewTimeFields({ form }: { form: ShiftBatchForm }): ReactNode {
  const { t } = useLingui();
  const { uses24HourClock } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { rows, crewTimes, setCrewTimes, editWorkers } = form;
  const minutes = crewTimes.breakMinutes;
  const workerIds = rows.map(({ worker }) => worker.id);
  const ownTimesCount = rows.filter((row) => row.choice === 'shift' && row.hasOwnTimes).length;
  return (
    <View style={styles.container}>
      <Columns minColumnWidth={uses24HourClock ? 88 : 104}>
        <TimeInput
          label={t`Start`}
          value={crewTimes.startMinute}
          onChange={(startMinute) => setCrewTimes({ ...crewTimes, startMinute })}
        />
        <TimeInput
          label={t`End`}
          value={crewTimes.endMinute}
          onChange={(endMinute) => setCrewTimes({ ...crewTimes, endMinute })}
        />
        <FieldLayout label={t`Break`}>
          <SelectBox
            label={t`Break`}
            text={minutes === 0 ? t({ message: 'None', context: 'break' }) : t`${minutes} min`}
            onPress={() => setIsSheetOpen(true)}
          />
        </FieldLayout>
      </Columns>
      <View style={styles.note}>
        {ownTimesCount > 0 ? (
          <>
            <Text variant="captionStrong" color="info" style={styles.noteText}>
              {t`${plural(ownTimesCount, { one: '# worker has other times', other: '# workers have other times' })}`}
            </Text>
            <TextButton
              label={t`Same for all`}
              onPress={() => editWorkers(workerIds, { times: 'crew' })}
            />
          </>
        ) : (
          <Text variant="caption" color="textMuted" style={styles.noteText}>
            {t`Tap a name for other times or an absence.`}
          </Text>
        )}
      </View>
      {isSheetOpen && (
        <ShiftTimesSheet
          title={t`Crew’s times`}
          times={crewTimes}
          onChange={setCrewTimes}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The note's height already separates the fields from the list.
  container: { marginBottom: -SPACING.md },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    // Equal with and without the button, so that a toggle does not move the rows.
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  noteText: { flex: 1, paddingVertical: SPACING.xs },
});
