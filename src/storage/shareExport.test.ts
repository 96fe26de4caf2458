import { shareExport } from './shareExport';
import { createTestDevice } from '../../test/support/createTestDevice';

const WORKBOOK = { fileType: 'xlsx', title: 'Payroll 1/2027', bytes: Uint8Array.of(65, 66) };

describe('shareExport', () => {
  it('shares the bytes under a safe file name', async () => {
    const device = createTestDevice();

    await shareExport(device, WORKBOOK);

    const [{ fileName, content }] = device.sharing.sharedFiles;
    expect([fileName, await content.text()]).toEqual(['Payroll 1 2027.xlsx', 'AB']);
  });

  it('prints HTML and shares the PDF', async () => {
    const device = createTestDevice();

    await shareExport(device, { fileType: 'pdf', title: 'Payslip', html: '<p>Net</p>' });

    expect(device.printing.printedHtml).toEqual(['<p>Net</p>']);
    expect(device.sharing.sharedFiles).toMatchObject([{ fileName: 'Payslip.pdf' }]);
  });

  it('deletes only the exports that are more than an hour old', async () => {
    const device = createTestDevice();

    for (const time of ['12:00', '12:30', '13:01']) {
      device.clock.setTime(`2027-01-15T${time}:00Z`);
      await shareExport(device, { ...WORKBOOK, title: time });
    }

    const fileNames = [...device.files.contents.keys()].map((path) => path.split('/').at(-1));
    expect(fileNames).toEqual(['12 30.xlsx', '13 01.xlsx']);
  });
});
