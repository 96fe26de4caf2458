import { msg } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import type { Labeled } from './useWorkerDirectory';
import type { NamedWorker } from '../../domain/workers/workerNames';
import { getShortName, getWorkerLabels } from '../../domain/workers/workerNames';
import type { Formatter } from '../../i18n/createFormatter';
import { estimateTextWidth } from '../../ui/estimateTextWidth';
import type { TableColumn } from '../../ui/table/tableModel';
import { NameText } from '../../ui/table/TableText';
import { Touchable } from '../../ui/Touchable';

/** Returns the name column of a DataTable. With `onPress`, each name is a button. */
export function createWorkerColumn<Item extends Labeled<NamedWorker>>(
  workers: readonly Item[],
  { i18n }: Formatter,
  onPress?: (worker: Item) => void,
): TableColumn<Item> {
  const header = i18n._(msg`Worker`);
  const footer = i18n._(msg`Total`);
  const shortNames = getWorkerLabels(workers, getShortName);
  return {
    id: 'worker',
    accessorFn: ({ sortIndex }) => sortIndex,
    sortDescFirst: false,
    header,
    cell({ row: { original: worker } }) {
      const name = <NameText>{shortNames.get(worker.id)}</NameText>;
      return onPress ? (
        <Touchable label={worker.label} onPress={() => onPress(worker)} style={styles.button}>
          {name}
        </Touchable>
      ) : (
        name
      );
    },
    footer: () => <NameText color="textMuted">{footer}</NameText>,
    meta: {
      textWidth: estimateTextWidth([header, footer, ...shortNames.values()], 'captionStrong'),
    },
  };
}

const styles = StyleSheet.create({ button: { flex: 1, justifyContent: 'center' } });
