/** Returns the number of SQL statements that `operation` runs. */
export async function countStatements(context, operation) {
  const { statementLog } = context.device.sqlite;
  const initialCount = statementLog.length;
  await operation();
  return statementLog.length - initialCount;
}
