import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoField } from './PhotoField';
import { setEquipmentPhoto } from '../../database/equipment/setEquipmentPhoto';
import { hasUnknownLocation } from '../../domain/equipment/locations';
import type { Equipment, Worker } from '../../domain/records';
import { joinDetails } from '../../i18n/joinDetails';
import { EQUIPMENT_STATUS_LABELS } from '../../i18n/labels';
import { Badge } from '../../ui/Badge';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { EQUIPMENT_STATUS_TONES } from '../shared/EquipmentRow';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';
import type { Labeled } from '../shared/useWorkerDirectory';
import { WorkerAvatar } from '../shared/WorkerAvatar';

// The size of WorkerAvatar, so that the rows' titles align.
const TILE_SIZE = 40;
// The header truncates a longer name on a narrow phone.
const MAX_HEADER_NAME_LENGTH = 20;

type EquipmentOverviewProps = {
  item: Equipment;
  worker: Labeled<Worker> | null;
  /** Formatted. Null when `worker` is. */
  responsibleSince: string | null;
};

export function EquipmentOverview({
  item,
  worker,
  responsibleSince,
}: EquipmentOverviewProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { runAction, showSuccess } = useFeedback();
  const setPhoto = useDatabaseMutation(setEquipmentPhoto);
  const { id: equipmentId, name, code, serial, location, status } = item;

  async function savePhoto(photoFileName: string | null): Promise<void> {
    await setPhoto({ equipmentId, photoFileName });
    showSuccess(photoFileName === null ? t`Photo removed` : t`Photo saved`, () =>
      setPhoto({ equipmentId, photoFileName: item.photoFileName }),
    );
  }

  return (
    <>
      <PhotoField
        fileName={item.photoFileName}
        onChange={(fileName) => runAction(() => savePhoto(fileName))}
      />
      {name.length > MAX_HEADER_NAME_LENGTH && (
        <Text variant="heading" style={styles.inset}>
          {name}
        </Text>
      )}
      <View style={[styles.identifiers, styles.inset]}>
        <Text variant="message" color="textMuted" selectable style={styles.codes}>
          {joinDetails(t`Code ${code}`, serial && t`Serial ${serial}`)}
        </Text>
        <Badge label={t(EQUIPMENT_STATUS_LABELS[status])} tone={EQUIPMENT_STATUS_TONES[status]} />
      </View>
      <RowCard>
        {hasUnknownLocation(item) ? (
          <ListRow
            leading={<IconTile icon={MapPin} tone="warning" size={TILE_SIZE} />}
            title={t`Location unknown`}
            subtitle={location && t`Last seen at ${location}`}
          />
        ) : (
          location !== '' && (
            <ListRow
              leading={<IconTile icon={MapPin} tone="info" size={TILE_SIZE} />}
              title={location}
              subtitle={t`Location`}
            />
          )
        )}
        {worker ? (
          <ListRow
            leading={<WorkerAvatar worker={worker} />}
            title={worker.label}
            subtitle={responsibleSince && t`Responsible since ${responsibleSince}`}
            hasChevron
            onPress={() => navigation.navigate('WorkerDetail', { workerId: worker.id })}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={User} size={TILE_SIZE} />}
            title={t`Nobody responsible`}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xs },
  identifiers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  codes: { flexShrink: 1 },
});
