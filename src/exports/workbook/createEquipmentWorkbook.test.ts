import { createEquipmentWorkbook } from './createEquipmentWorkbook';
import { createTestFormatter } from '../../../test/support/createTestFormatter';
import { readWorkbook } from '../../../test/support/readWorkbook';

async function createItemRow(values, workers = []) {
  const item = {
    code: 'T-1',
    name: 'Drill',
    status: 'in_use',
    responsibleWorkerId: null,
    ...values,
  };
  const { bytes } = await createEquipmentWorkbook(
    { formatter: createTestFormatter(), businessName: null },
    { date: '2027-01-15', items: [item], workers },
  );
  return readWorkbook(bytes).Equipment.rows[0];
}

describe('createEquipmentWorkbook', () => {
  it('keeps leading zeros and a 19-digit serial as text', async () => {
    const row = await createItemRow({ code: '00417', serial: '1234567890123456789' });

    expect(row).toMatchObject({
      'Inventory code': '00417',
      'Serial number': '1234567890123456789',
    });
  });

  it('adds the number to a responsible worker who shares a name', async () => {
    const row = await createItemRow({ responsibleWorkerId: 'second' }, [
      { id: 'first', number: 1, name: 'Ana Silva' },
      { id: 'second', number: 2, name: 'Ana Silva' },
    ]);

    expect(row['Responsible worker']).toBe('Ana Silva #2');
  });
});
