import { match } from 'ts-pattern';

import type { EntryChanges } from '../../database/entries/revertEntryChanges';
import type { CalendarDate } from '../../domain/dates';
import { appendKey } from '../../domain/piecework/keypadInput';
import type { WorkType } from '../../domain/records';

/** Names the choice that persists between entries; each entry selects the other one. */
export type QuickEntryMode = 'fixedWorkType' | 'fixedWorker';

export type Selection = {
  mode: QuickEntryMode;
  workerId: string | null;
  workType: WorkType | null;
  /** Null follows today, so a screen left open overnight does not add to yesterday. */
  date: CalendarDate | null;
};

type QuickEntryDraft = { selection: Selection; quantityText: string };

/** A complete draft, captured when Add was pressed. */
export type Submission = {
  draft: QuickEntryDraft;
  workerId: string;
  workType: WorkType;
  date: CalendarDate;
  quantityThousandths: number;
};

/** `error` is null when the user declined to confirm the quantity. */
export type FailedSubmission = { submission: Submission; error: unknown };
export type SavedSubmission = { submission: Submission; changes: EntryChanges };

export type QuickEntryState = {
  draft: QuickEntryDraft;
  pendingCount: number;
  /** Each stays until it is retried, edited or discarded. */
  failures: FailedSubmission[];
  lastSaved: SavedSubmission | null;
};

export type QuickEntryAction =
  | { type: 'select'; changes: Partial<Selection> }
  | { type: 'setDate'; date: CalendarDate | null }
  | { type: 'appendKey'; key: string }
  | { type: 'deleteKey' }
  | { type: 'startSave'; submission: Submission }
  | { type: 'completeSave'; saved: SavedSubmission | null }
  | { type: 'failSave'; failure: FailedSubmission }
  | { type: 'discard'; submission: Submission }
  | { type: 'completeUndo'; saved: SavedSubmission };

function clearDraft({ selection }: QuickEntryDraft): QuickEntryDraft {
  const clearedChoice =
    selection.mode === 'fixedWorkType' ? { workerId: null } : { workType: null };
  return { selection: { ...selection, ...clearedChoice }, quantityText: '' };
}

/** A user who missed a failure types on, and those digits must not extend the failed quantity. */
function getInputDraft({ draft, failures }: QuickEntryState): QuickEntryDraft {
  return failures.some(({ submission }) => submission.draft === draft) ? clearDraft(draft) : draft;
}

function removeFailure({ failures }: QuickEntryState, draft: QuickEntryDraft): FailedSubmission[] {
  return failures.filter(({ submission }) => submission.draft !== draft);
}

/** A correction turns a displayed failure back into an ordinary draft. */
function correctDraft(state: QuickEntryState, changes: Partial<QuickEntryDraft>): QuickEntryState {
  return {
    ...state,
    draft: { ...state.draft, ...changes },
    failures: removeFailure(state, state.draft),
  };
}

function removeDraft(state: QuickEntryState, draft: QuickEntryDraft): QuickEntryState {
  return {
    ...state,
    draft: draft === state.draft ? clearDraft(draft) : state.draft,
    failures: removeFailure(state, draft),
  };
}

function addFailure(state: QuickEntryState, failure: FailedSubmission): QuickEntryState {
  const { draft } = failure.submission;
  const hasNewInput = JSON.stringify(state.draft) !== JSON.stringify(clearDraft(draft));
  if (hasNewInput) {
    return { ...state, failures: [...state.failures, failure] };
  }
  // A declined quantity needs no warning: the user has just chosen to correct it.
  const failures = failure.error === null ? state.failures : [failure, ...state.failures];
  return { ...state, draft, failures };
}

export function reduceQuickEntry(
  state: QuickEntryState,
  action: QuickEntryAction,
): QuickEntryState {
  const { draft, pendingCount, lastSaved } = state;
  const { selection, quantityText } = getInputDraft(state);
  return match<QuickEntryAction, QuickEntryState>(action)
    .with({ type: 'select' }, ({ changes }) => ({
      ...state,
      draft: { selection: { ...selection, ...changes }, quantityText },
    }))
    .with({ type: 'appendKey' }, ({ key }) => ({
      ...state,
      draft: { selection, quantityText: appendKey(quantityText, key) },
    }))
    .with({ type: 'setDate' }, ({ date }) =>
      correctDraft(state, { selection: { ...draft.selection, date } }),
    )
    .with({ type: 'deleteKey' }, () =>
      correctDraft(state, { quantityText: draft.quantityText.slice(0, -1) }),
    )
    .with({ type: 'startSave' }, ({ submission }) => ({
      ...removeDraft(state, submission.draft),
      pendingCount: pendingCount + 1,
    }))
    .with({ type: 'completeSave' }, ({ saved }) => ({
      ...state,
      pendingCount: pendingCount - 1,
      lastSaved: saved,
    }))
    .with({ type: 'failSave' }, ({ failure }) => ({
      ...addFailure(state, failure),
      pendingCount: pendingCount - 1,
    }))
    .with({ type: 'discard' }, ({ submission }) => removeDraft(state, submission.draft))
    .with({ type: 'completeUndo' }, ({ saved }) => ({
      ...state,
      lastSaved: saved === lastSaved ? null : lastSaved,
    }))
    .exhaustive();
}
