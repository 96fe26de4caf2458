export type PdfDocument = { fileType: 'pdf'; title: string; html: string };
export type WorkbookDocument = { fileType: 'xlsx'; title: string; bytes: Uint8Array };

/** `title` becomes the file name, and may contain any text. */
export type ExportDocument = PdfDocument | WorkbookDocument;
