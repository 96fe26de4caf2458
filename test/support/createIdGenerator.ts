/** Returns `prefix-1`, `prefix-2` and so on, so that two runs write identical rows. */
export function createIdGenerator(prefix) {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}
