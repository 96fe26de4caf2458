export const CELL_PADDING = { outer: 10, inner: 4 } as const;

// A column is a touch target.
const MIN_COLUMN_WIDTH = 44;
// These two are widths at the default text size.
const MIN_NAME_WIDTH = 72;
const MIN_VIEWPORT_WIDTH = 88;
const MAX_NAME_FRACTION = 0.3;

type LayoutInput = {
  tableWidth: number;
  fontScale: number;
  /** One for each column: the name first, the total last. */
  textWidths: readonly number[];
};

/** `index` refers to `textWidths`; `offset` counts from the start of the scrolled content. */
export type ColumnLayout = { index: number; offset: number; width: number };

export type TableLayout = {
  /** 0 when names do not fit beside the figures, and take a line above them. */
  nameWidth: number;
  /** 0 when the total does not fit beside another column, and is the first scrolled column. */
  totalWidth: number;
  viewportWidth: number;
  contentWidth: number;
  scrolledColumns: ColumnLayout[];
};

function sumWidths(widths: readonly number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Widens the columns so that each page of them fills the viewport, and its edge splits none. */
function stretchToPages(widths: readonly number[], viewportWidth: number): number[] {
  const pages: number[][] = [];
  for (const width of widths) {
    const page = pages.at(-1);
    if (page && sumWidths(page) + width <= viewportWidth) {
      page.push(width);
    } else {
      pages.push([width]);
    }
  }
  const stretchedWidths = pages.flatMap((page) => {
    const extraWidth = Math.max(0, viewportWidth - sumWidths(page)) / page.length;
    return page.map((width) => width + extraWidth);
  });
  // Equal columns align with the viewport at any column, so a short last page needs no more width.
  return new Set(widths).size === 1
    ? stretchedWidths.fill(Math.min(...stretchedWidths))
    : stretchedWidths;
}

export function calculateTableLayout({
  tableWidth,
  fontScale,
  textWidths,
}: LayoutInput): TableLayout {
  const padding = CELL_PADDING.outer + CELL_PADDING.inner;
  const [fullNameWidth = 0, ...widths] = textWidths.map((textWidth) =>
    Math.max(MIN_COLUMN_WIDTH, Math.ceil(textWidth * fontScale) + padding),
  );
  const fullTotalWidth = widths.pop() ?? 0;
  const indexes = widths.map((_, index) => index + 1);

  const spareWidth =
    tableWidth - fullTotalWidth - Math.max(MIN_VIEWPORT_WIDTH * fontScale, ...widths);
  const minNameWidth = Math.min(fullNameWidth, MIN_NAME_WIDTH * fontScale);
  const maxNameWidth = Math.max(minNameWidth, Math.floor(tableWidth * MAX_NAME_FRACTION));
  const nameWidth =
    spareWidth < minNameWidth ? 0 : Math.min(fullNameWidth, maxNameWidth, spareWidth);
  const totalWidth = spareWidth < 0 ? 0 : fullTotalWidth;
  if (totalWidth === 0) {
    indexes.unshift(textWidths.length - 1);
    widths.unshift(fullTotalWidth);
  }

  const viewportWidth = tableWidth - nameWidth - totalWidth;
  const stretchedWidths = stretchToPages(widths, viewportWidth);
  return {
    nameWidth,
    totalWidth,
    viewportWidth,
    contentWidth: sumWidths(stretchedWidths),
    scrolledColumns: indexes.map((index, position) => ({
      index,
      offset: sumWidths(stretchedWidths.slice(0, position)),
      width: stretchedWidths[position] ?? 0,
    })),
  };
}

/** Returns the scroll offset at which `column` is the last one in view. */
export function getEndAlignedOffset(layout: TableLayout, column: ColumnLayout): number {
  return Math.max(0, column.offset + column.width - layout.viewportWidth);
}

/** Returns the scroll offsets at which both edges of the viewport lie between columns. */
export function listSnapOffsets(layout: TableLayout): number[] {
  const { scrolledColumns } = layout;
  return scrolledColumns
    .map((column) => column.offset + column.width - layout.viewportWidth)
    .flatMap((start) => scrolledColumns.filter(({ offset }) => Math.abs(offset - start) < 1))
    .map(({ offset }) => offset);
}
