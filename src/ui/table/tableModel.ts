import {
  aggregationFn_sum,
  type ColumnDef,
  createSortedRowModel,
  metaHelper,
  rowAggregationFeature,
  type RowData,
  rowSortingFeature,
  tableFeatures,
} from '@tanstack/react-table';

type ColumnMeta = {
  /** The width of the column's widest text at the default text size. */
  textWidth: number;
};

export const TABLE_FEATURES = tableFeatures({
  rowSortingFeature,
  sortedRowModel: createSortedRowModel(),
  rowAggregationFeature,
  aggregationFns: { sum: aggregationFn_sum },
  columnMeta: metaHelper<ColumnMeta>(),
});

export type Features = typeof TABLE_FEATURES;

export type TableColumn<Item extends RowData> = ColumnDef<Features, Item> & { meta: ColumnMeta };
