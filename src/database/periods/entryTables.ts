/** The tables whose rows belong to the period that contains their date. */
export const ENTRY_TABLES = ['shift', 'pieceEntry', 'adjustment', 'absence'] as const;
