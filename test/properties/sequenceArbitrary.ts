import fc from 'fast-check';

import { ENTRY_ACTIONS } from './entryActions';
import { PERIOD_ACTIONS } from './periodActions';
import { WORKER_ACTIONS } from './workerActions';
import { ABSENCE_KINDS, PAY_TYPES } from '../../src/domain/records';
import { PERIOD_TYPES } from '../../src/domain/settings';

/**
 * `run(context, step, target)` performs a user action on one result of `listTargets(state)`, and
 * `undo(context, result)` is its Undo. `weight` is its relative frequency.
 */
export const ACTIONS = {
  ...ENTRY_ACTIONS,
  ...WORKER_ACTIONS,
  ...PERIOD_ACTIONS,
  // Other actions can run before an Undo, so it must apply the rules again.
  undo: {
    weight: 5,
    listTargets: ({ pendingUndos }) => pendingUndos.slice(-3),
    run: (_context, _step, runUndo) => runUndo(),
  },
};

/** Each action uses the values that it needs. */
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(
    ...Object.entries(ACTIONS).flatMap(([name, { weight = 1 }]) => Array(weight).fill(name)),
  ),
  targetIndex: fc.nat(59),
  workerIndex: fc.nat(59),
  dayOffset: fc.integer({ min: -25, max: 25 }),
  amount: fc.integer({ min: 1, max: 300_000 }),
  startMinute: fc.nat(1439),
  endMinute: fc.nat(1439),
  dayCount: fc.integer({ min: 1, max: 28 }),
  payType: fc.constantFrom(...PAY_TYPES),
  periodType: fc.constantFrom(...PERIOD_TYPES),
  absenceKind: fc.constantFrom(...ABSENCE_KINDS),
  adjustmentKind: fc.constantFrom('advance', 'fine', 'bonus'),
});

// Shrinking only removes steps: shrinking each value too would replay a sequence thousands of times.
export const sequenceArbitrary = fc.noBias(
  fc.array(fc.noShrink(stepArbitrary), { maxLength: 120, size: 'max' }),
);
