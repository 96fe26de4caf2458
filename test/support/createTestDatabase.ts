import { createTestDevice } from './createTestDevice';
import { openStorage } from '../../src/storage/openStorage';

/** Returns the DatabaseContext of a first launch, with its test device as `device`. */
export async function createTestDatabase(options) {
  const device = createTestDevice(options);
  return { ...(await openStorage(device)), device };
}
