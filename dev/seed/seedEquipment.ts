import { getCyclicItem } from './sampleCrew';
import { type SeedContext, setContextDate } from './seedContext';
import { moveEquipment } from '../../src/database/equipment/moveEquipment';
import { saveEquipment } from '../../src/database/equipment/saveEquipment';
import { addDays } from '../../src/domain/dates';
import type { EquipmentStatus } from '../../src/domain/records';

type SampleItem = { name: string; location: string; status: EquipmentStatus; workerIndex?: number };

const SAMPLE_ITEMS: readonly SampleItem[] = [
  { name: 'Rotary hammer', location: 'Site 1', status: 'in_use', workerIndex: 1 },
  { name: 'Laser level', location: '', status: 'lost', workerIndex: 5 },
  { name: 'Generator 5 kW', location: 'Site 2', status: 'in_use', workerIndex: 2 },
  { name: 'Demolition hammer', location: 'Service shop', status: 'repair' },
  { name: 'Concrete mixer', location: 'Warehouse', status: 'in_store', workerIndex: 0 },
  { name: 'Socket set', location: 'Site 1', status: 'in_use', workerIndex: 7 },
  { name: 'Angle grinder', location: '', status: 'in_use', workerIndex: 5 },
  { name: 'Tile cutter', location: 'Site 2', status: 'in_use', workerIndex: 3 },
  { name: 'Circular saw', location: 'Site 1', status: 'in_use', workerIndex: 2 },
  { name: 'Extension ladder', location: 'Warehouse', status: 'in_store' },
  { name: 'Paint sprayer', location: 'Warehouse', status: 'written_off' },
];

export async function seedEquipment(context: SeedContext): Promise<void> {
  const getWorkerId = (index: number | undefined): string | null =>
    index === undefined ? null : getCyclicItem(context.workers, index).id;
  const getPastContext = (dayCount: number): SeedContext =>
    setContextDate(context, addDays(context.today, -dayCount));

  for (const [index, { name, location, status, workerIndex }] of SAMPLE_ITEMS.entries()) {
    const equipmentId = await saveEquipment(getPastContext(130), {
      name,
      code: `T-${String(index + 1).padStart(3, '0')}`,
      serial: index % 2 === 0 ? `88-${20_417 + index * 311}` : null,
      photoFileName: null,
      location: 'Warehouse',
      responsibleWorkerId: getWorkerId(0),
      status: 'in_store',
    });
    const equipmentIds = [equipmentId];
    await moveEquipment(getPastContext(40 + index), {
      equipmentIds,
      location: 'Site 2',
      responsibleWorkerId: getWorkerId(2),
      status: 'in_use',
    });
    await moveEquipment(getPastContext(4 + index), {
      equipmentIds,
      location,
      responsibleWorkerId: getWorkerId(workerIndex),
      status,
      note: status === 'repair' ? 'Worn brushes, due back next week' : null,
    });
  }
}
