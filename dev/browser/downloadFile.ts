import { getObjectUrl } from './getObjectUrl';
import type { SharedFile } from '../fakes/createFakeSharing';

export function downloadFile({ fileName, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = getObjectUrl(content);
  // A page cannot print to a file, so the printing fake stores the HTML source of a PDF.
  link.download = fileName.replace(/\.pdf$/, '.html');
  link.click();
}
