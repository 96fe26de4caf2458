/** Returns a worker's stored rate history as `[startDate, endDate, baseRate]` tuples. */
export async function listRateRows({ database }, workerId) {
  const rates = await database
    .selectFrom('rate')
    .selectAll()
    .where('workerId', '=', workerId)
    .orderBy('startDate')
    .execute();
  return rates.map(({ startDate, endDate, baseRate }) => [startDate, endDate, baseRate]);
}
