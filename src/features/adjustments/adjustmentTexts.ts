import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { AdjustmentKind } from '../../domain/records';

type TextName = 'add' | 'newTitle' | 'editTitle' | 'save' | 'saved' | 'emptyTitle' | 'emptyMessage';

/** Whole phrases for each kind: other languages inflect the words around the noun. */
export const ADJUSTMENT_TEXTS: Record<AdjustmentKind, Record<TextName, MessageDescriptor>> = {
  bonus: {
    add: msg`Add bonus`,
    newTitle: msg`New bonus`,
    editTitle: msg`Edit bonus`,
    save: msg`Save bonus`,
    saved: msg`Bonus saved`,
    emptyTitle: msg`No bonuses in this period`,
    emptyMessage: msg`A bonus adds to the pay of one worker or the whole crew.`,
  },
  fine: {
    add: msg`Add fine`,
    newTitle: msg`New fine`,
    editTitle: msg`Edit fine`,
    save: msg`Save fine`,
    saved: msg`Fine saved`,
    emptyTitle: msg`No fines in this period`,
    emptyMessage: msg`A fine is taken off a worker’s pay.`,
  },
  absence: {
    add: msg`Add absence`,
    newTitle: msg`New absence`,
    editTitle: msg`Edit absence`,
    save: msg`Save absence`,
    saved: msg`Absence saved`,
    emptyTitle: msg`No absences in this period`,
    emptyMessage: msg`Record sick days, leave and unexcused days.`,
  },
  advance: {
    add: msg`Add advance`,
    newTitle: msg`New advance`,
    editTitle: msg`Edit advance`,
    save: msg`Save advance`,
    saved: msg`Advance saved`,
    emptyTitle: msg`No advances in this period`,
    emptyMessage: msg`Money handed over before payday is taken off the pay.`,
  },
};
