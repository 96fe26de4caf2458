import { printToFileAsync } from 'expo-print';

import { moveFromUri } from './files';
import type { PrintingService } from '../services/printing';

const A4_POINTS = { width: 595, height: 842 };
// Only iOS reads this option. Android takes the margins from the document's @page rule.
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

export const printing: PrintingService = {
  async printToPdf(html, targetPath) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    await moveFromUri(uri, targetPath);
  },
};
