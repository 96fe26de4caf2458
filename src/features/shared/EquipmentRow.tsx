import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EquipmentPhoto } from './EquipmentPhoto';
import type { EquipmentListItem } from '../../domain/equipment/filterEquipment';
import { hasUnknownLocation } from '../../domain/equipment/locations';
import type { EquipmentStatus } from '../../domain/records';
import { joinDetails } from '../../i18n/joinDetails';
import { EQUIPMENT_STATUS_LABELS } from '../../i18n/labels';
import { IconTile } from '../../ui/IconTile';
import { ListRow, type ListRowProps } from '../../ui/list/ListRow';
import { RADII, type Tone } from '../../ui/theme';

const THUMBNAIL_SIZE = 52;

export const EQUIPMENT_STATUS_TONES: Record<EquipmentStatus, Tone> = {
  in_use: 'primary',
  in_store: 'neutral',
  repair: 'warning',
  lost: 'danger',
  written_off: 'neutral',
};

/** Opens the item on press. `rowProps` override the row's defaults. */
export function EquipmentRow({
  item,
  ...rowProps
}: Partial<ListRowProps> & { item: EquipmentListItem }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isLocationUnknown = hasUnknownLocation(item);
  return (
    <ListRow
      leading={
        <EquipmentPhoto
          fileName={item.photoFileName}
          style={styles.thumbnail}
          fallback={<IconTile icon={Drill} size={THUMBNAIL_SIZE} />}
        />
      }
      title={item.name}
      subtitle={joinDetails(item.code, isLocationUnknown ? t`Location unknown` : item.location)}
      subtitleColor={isLocationUnknown ? 'warning' : undefined}
      detail={item.responsibleWorkerName ?? t`Nobody responsible`}
      badge={{
        label: t(EQUIPMENT_STATUS_LABELS[item.status]),
        tone: EQUIPMENT_STATUS_TONES[item.status],
      }}
      onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: item.id })}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.card },
});
