const MAX_NAME_COUNT = 3;

/** Joins the first few `names`, with an ellipsis if they are fewer than `totalCount`. */
export function joinNames(names: readonly string[], totalCount = names.length): string {
  const listedNames = names.slice(0, MAX_NAME_COUNT);
  return listedNames.join(', ') + (totalCount > listedNames.length ? '…' : '');
}
