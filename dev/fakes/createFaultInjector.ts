/** `operation` is the call and its first argument, as in `files.delete document/photos`. */
type FaultPredicate = (operation: string) => boolean;

export type FaultInjector = {
  /** Makes each later operation that satisfies `predicate` throw before it has any effect. */
  failWhen: (predicate: FaultPredicate) => void;
  reset: () => void;
  /** Called by a fake at the start of each operation. */
  checkOperation: (operation: string) => void;
};

export function createFaultInjector(): FaultInjector {
  let shouldFail: FaultPredicate | null = null;
  return {
    failWhen(predicate) {
      shouldFail = predicate;
    },
    reset() {
      shouldFail = null;
    },
    checkOperation(operation) {
      if (shouldFail?.(operation)) {
        throw new Error(`Injected fault in ${operation}`);
      }
    },
  };
}
