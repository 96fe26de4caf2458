import { saveEquipment } from '../../src/database/equipment/saveEquipment';

/** Returns the item's id. The default item is at Site 1 with nobody responsible. */
export function saveTestEquipment(context, values = {}) {
  return saveEquipment(context, {
    name: 'Rotary hammer',
    code: 'T-014',
    serial: null,
    photoFileName: null,
    location: 'Site 1',
    responsibleWorkerId: null,
    status: 'in_use',
    ...values,
  });
}
