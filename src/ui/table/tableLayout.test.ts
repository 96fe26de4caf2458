import { calculateTableLayout, listSnapOffsets } from './tableLayout';

const listWidths = ({ scrolledColumns }) => scrolledColumns.map(({ width }) => width);

describe('calculateTableLayout', () => {
  it('fits a whole number of equal columns between the pinned ones', () => {
    const textWidths = [66, 20, 20, 20, 20, 20, 20, 36];

    const layout = calculateTableLayout({ tableWidth: 360, fontScale: 1, textWidths });

    expect(layout).toMatchObject({ nameWidth: 80, viewportWidth: 230, totalWidth: 50 });
    expect(listWidths(layout)).toEqual([46, 46, 46, 46, 46, 46]);
  });

  it('widens unequal columns so that the edge of the viewport splits none', () => {
    const textWidths = [66, 86, 66, 46, 56, 66];

    const layout = calculateTableLayout({ tableWidth: 360, fontScale: 1, textWidths });

    expect(listWidths(layout)).toEqual([110, 90, 95, 105]);
    expect(listSnapOffsets(layout)).toEqual([0, 200]);
  });

  it('limits a long name to 30% of the table', () => {
    const textWidths = [400, 20, 36];

    expect(calculateTableLayout({ tableWidth: 360, fontScale: 1, textWidths }).nameWidth).toBe(108);
  });

  it('moves the names to their own line when two large amounts fill a narrow table', () => {
    const textWidths = [66, 106, 106];

    const layout = calculateTableLayout({ tableWidth: 288, fontScale: 1, textWidths });

    expect(layout).toMatchObject({ nameWidth: 0, viewportWidth: 168, totalWidth: 120 });
  });

  it('scrolls the total first when large text leaves room for one amount', () => {
    const textWidths = [66, 106, 106];

    const layout = calculateTableLayout({ tableWidth: 288, fontScale: 2, textWidths });

    expect(layout.scrolledColumns).toEqual([
      { index: 2, offset: 0, width: 288 },
      { index: 1, offset: 288, width: 288 },
    ]);
  });
});
