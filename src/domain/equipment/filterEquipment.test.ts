import { filterEquipment } from './filterEquipment';

const ITEMS = [
  { code: 'T-1', name: 'Bétonnière', location: 'Site 1', responsibleWorkerId: 'amina' },
  { code: 'T-2', name: 'Laser level', location: 'Site 1', status: 'lost' },
  { code: 'T-3', name: 'Grinder', location: '', serial: '88-20417' },
  { code: 'T-4', name: 'Drill', location: '', status: 'written_off' },
].map((item) => ({ status: 'in_use', responsibleWorkerId: null, ...item }));

describe('filterEquipment', () => {
  it.each([
    [{}, ['T-1', 'T-2', 'T-3', 'T-4']],
    [{ workerId: 'amina' }, ['T-1']],
    [{ workerId: null }, ['T-2', 'T-3', 'T-4']],
    [{ location: 'SITE 1 ' }, ['T-1', 'T-2']],
    [{ location: 'Site 1', status: 'lost' }, ['T-2']],
    [{ onlyUnknownLocation: true }, ['T-2', 'T-3']],
    [{ query: 'BETONNIERE' }, ['T-1']],
    [{ query: 't-4' }, ['T-4']],
    [{ query: '20417' }, ['T-3']],
  ])('matches %j to %j', (filter, expectedCodes) => {
    expect(filterEquipment(ITEMS, filter).map(({ code }) => code)).toEqual(expectedCodes);
  });
});
