import { byId, type ErpTask, type Step, type Task, type TaskChange } from '@vanround/domain';

// The office owns what a task asks for and the rep owns what was done. Neither undoes the other.

/** The office's steps, with the ticks that the rep has made so far. */
export function mergeOfficeSteps(
  steps: NonNullable<ErpTask['checklist']>,
  stored: Step[] = [],
): Step[] {
  const storedById = byId(stored);
  return steps.map(({ label, id = label, required = false }) => {
    const before = storedById.get(id);
    return { id, label, required, done: before?.done ?? false, doneAt: before?.doneAt ?? null };
  });
}

type Outcome = Pick<Task, 'state' | 'reason' | 'reasonDetails' | 'finishedAt'>;
type RepFields = Outcome & Pick<Task, 'notes' | 'checklist'>;

/** The rep's fields after a change. `now` stands in for any time that the phone left out. */
export function mergeRepChange(task: Task, change: TaskChange, now: string): RepFields {
  const ticks = byId(change.checklist);
  const checklist = task.checklist.map((step) => {
    const tick = ticks.get(step.id);
    if (!tick) return step;
    const doneAt = tick.done ? (tick.doneAt ?? step.doneAt ?? now) : null;
    return { ...step, done: tick.done, doneAt };
  });
  return { ...mergeOutcome(task, change, now), notes: change.notes ?? task.notes, checklist };
}

function mergeOutcome(task: Task, change: TaskChange, now: string): Outcome {
  const { state, reason, reasonDetails, finishedAt } = { ...task, ...change };
  return {
    state,
    reason: state === 'notDone' ? reason : null,
    reasonDetails: state === 'notDone' ? reasonDetails : null,
    finishedAt: state === 'open' ? null : (finishedAt ?? now),
  };
}
