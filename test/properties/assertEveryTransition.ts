import fc from 'fast-check';

import { runSequence } from './runSequence';
import { sequenceArbitrary } from './sequenceArbitrary';

// For a longer search:
// PROPERTY_SEED=2 PROPERTY_RUNS=200 npx jest --testTimeout 900000 test/properties
const PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 16),
};

// Every invariant receives the same sequences, so each sequence runs once.
const transitionsBySequence = new Map();

function getTransitions(steps) {
  const key = JSON.stringify(steps);
  if (!transitionsBySequence.has(key)) {
    transitionsBySequence.set(key, runSequence(steps));
  }
  return transitionsBySequence.get(key);
}

/** Calls `checkTransition` for each step of each random sequence of actions. */
export function assertEveryTransition(checkTransition) {
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    for (const transition of await getTransitions(steps)) {
      checkTransition(transition);
    }
  });
  return fc.assert(property, PARAMETERS);
}
