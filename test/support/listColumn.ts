/** Returns the ascending values of `column` in every row of `table`. */
export async function listColumn({ database }, table, column) {
  const rows = await database.selectFrom(table).select(column).orderBy(column).execute();
  return rows.map((row) => row[column]);
}
