import { strToU8 } from 'fflate';

import type { FaultInjector } from './createFaultInjector';
import type { FileService } from '../../src/services/files';
import type { PrintingService } from '../../src/services/printing';

type FakePrinting = PrintingService & { printedHtml: string[] };

/** The written file holds the HTML source in place of a PDF. */
export function createFakePrinting(faults: FaultInjector, files: FileService): FakePrinting {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    async printToPdf(html, targetPath) {
      faults.checkOperation('printing.printToPdf');
      printedHtml.push(html);
      await files.write(targetPath, strToU8(html));
    },
  };
}
