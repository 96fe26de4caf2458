import writeExcelFile from 'write-excel-file/universal-single-thread';

import type { Worksheet } from './createSheet';
import type { WorkbookDocument } from '../../services/exportDocument';

const MAX_SHEET_NAME_LENGTH = 31;

/** Excel rejects a longer name, these characters, and an apostrophe at either end. */
function createSafeSheetName(name: string): string {
  return name
    .replace(/[[\]/\\:*?]/g, ' ')
    .replace(/'/g, '’')
    .slice(0, MAX_SHEET_NAME_LENGTH)
    .trim();
}

export async function writeWorkbook(
  title: string,
  worksheets: readonly Worksheet[],
): Promise<WorkbookDocument> {
  const buffer = await writeExcelFile(
    worksheets.map((worksheet) => ({ ...worksheet, sheet: createSafeSheetName(worksheet.sheet) })),
    // Without a default font, LibreOffice sets bold cells in a serif font.
    { fontFamily: 'Arial', fontSize: 10 },
  ).toArrayBuffer();
  return { fileType: 'xlsx', title, bytes: new Uint8Array(buffer) };
}
