import { createCrew, EXTREME_CREW } from './sampleCrew';
import { seedData } from './seedData';
import type { DatabaseContext } from '../../src/database/transaction';

/** The values of the preview's `data` parameter. */
export const DATA_SETS = {
  empty: async () => {},
  sample: (context) => seedData(context),
  crewOf1: (context) => seedData(context, { crew: createCrew(1), monthCount: 1 }),
  crewOf14: (context) => seedData(context, { crew: createCrew(14), monthCount: 1 }),
  crewOf80: (context) => seedData(context, { crew: createCrew(80), monthCount: 1 }),
  extreme: (context) => seedData(context, { crew: EXTREME_CREW, monthCount: 2 }),
} satisfies Record<string, (context: DatabaseContext) => Promise<void>>;

export type DataSetName = keyof typeof DATA_SETS;
