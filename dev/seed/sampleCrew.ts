import type { Rate, WorkType } from '../../src/domain/records';

/** Amounts are in cents; `workTypeIndex` selects the worker's piecework from SAMPLE_WORK_TYPES. */
export type SampleWorker = Pick<Rate, 'payType' | 'baseRate'> & {
  name: string;
  role: string;
  workTypeIndex?: number;
};

export const SAMPLE_WORK_TYPES: readonly Pick<WorkType, 'name' | 'unit' | 'unitPrice'>[] = [
  { name: 'Brick laying', unit: 'm2', unitPrice: 350 },
  { name: 'Tiling', unit: 'm2', unitPrice: 900 },
  { name: 'Plastering', unit: 'm2', unitPrice: 425 },
  { name: 'Cable laying', unit: 'm', unitPrice: 120 },
];

export const SAMPLE_CREW: readonly SampleWorker[] = [
  { name: 'Amina Yusuf', role: 'Storekeeper', payType: 'monthly', baseRate: 220_000 },
  { name: 'Bohdan Koval', role: 'Mason', payType: 'hourly', baseRate: 1800, workTypeIndex: 0 },
  { name: 'Carlos Rivera', role: 'Carpenter', payType: 'daily', baseRate: 14_000 },
  { name: 'Dilnoza Karimova', role: 'Tiler', payType: 'piece', baseRate: 0, workTypeIndex: 1 },
  { name: 'Emeka Obi', role: 'Laborer', payType: 'daily', baseRate: 12_000 },
  { name: 'Farid Haddad', role: 'Welder', payType: 'hourly', baseRate: 1650 },
  { name: 'Grace Mwangi', role: 'Plasterer', payType: 'piece', baseRate: 0, workTypeIndex: 2 },
  { name: 'Hugo Pereira', role: 'Night guard', payType: 'hourly', baseRate: 1500 },
  {
    name: 'Imran Sheikh',
    role: 'Electrician',
    payType: 'hourly',
    baseRate: 2100,
    workTypeIndex: 3,
  },
  { name: 'Jorge Lima', role: 'Driver', payType: 'hourly', baseRate: 1700 },
  { name: 'Linh Nguyễn', role: 'Site manager', payType: 'monthly', baseRate: 380_000 },
  { name: 'Olena Marchuk', role: 'Painter', payType: 'daily', baseRate: 13_000 },
];

/** The longest name, very large amounts, equal names, a zero rate and text that resembles markup. */
export const EXTREME_CREW: readonly SampleWorker[] = [
  {
    name: 'Alexandria Maximiliana Fernández de Córdoba y Schwarzenbergh',
    role: 'Senior reinforced concrete formwork supervisor',
    payType: 'monthly',
    baseRate: 2_500_000_000,
  },
  { name: 'Ana Silva', role: 'Mason', payType: 'hourly', baseRate: 12_345_678, workTypeIndex: 0 },
  { name: 'Ana Silva', role: 'Carpenter', payType: 'daily', baseRate: 0 },
  { name: 'Олена Шевченко', role: '=1+1', payType: 'piece', baseRate: 0, workTypeIndex: 1 },
  { name: 'राजेश कुमार', role: '<b>Laborer</b>', payType: 'daily', baseRate: 99_999_999 },
];

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Starts with SAMPLE_CREW, then recombines its first and last names. */
export function createCrew(workerCount: number): SampleWorker[] {
  return Array.from({ length: workerCount }, (_, index) => {
    const worker = getCyclicItem(SAMPLE_CREW, index);
    const [firstName] = worker.name.split(' ');
    const [, lastName] = getCyclicItem(
      SAMPLE_CREW,
      index + Math.floor(index / SAMPLE_CREW.length),
    ).name.split(' ');
    return { ...worker, name: `${firstName} ${lastName}` };
  });
}
