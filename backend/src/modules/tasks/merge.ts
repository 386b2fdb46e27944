import { randomUUID } from 'node:crypto';

import {
  byId,
  idsOf,
  type ErpTask,
  type Step,
  type Task,
  type TaskChange,
  type TaskWork,
} from '@vanround/domain';

// The office owns what a task asks for and the rep owns what was done. Neither undoes the other.

type OfficeStep = NonNullable<ErpTask['checklist']>[number];

/** The office's steps, with the ticks that the rep has made so far. */
export function mergeOfficeSteps(steps: OfficeStep[], stored: Step[] = []): Step[] {
  const matches = matchStoredSteps(steps, stored);
  const keptIds = new Set(matches.map((match) => match?.id));

  return steps.map(({ id, label, required = false }, index) => {
    const before = matches[index];
    if (before) return { ...before, label, required };
    // A reworded step may still have this label as its id.
    const newId = id ?? (keptIds.has(label) ? randomUUID() : label);
    return { id: newId, label, required, done: false, doneAt: null };
  });
}

/** A step is known by its id, else by its label, else by its place in a list of the same length. */
function matchStoredSteps(steps: OfficeStep[], stored: Step[]): (Step | undefined)[] {
  const storedById = byId(stored);
  const givenIds = new Set(steps.map((step) => step.id));
  const unclaimed = stored.filter((step) => !givenIds.has(step.id));
  const matches = steps.map(({ id, label }) =>
    id ? storedById.get(id) : unclaimed.find((step) => step.label === label),
  );
  if (steps.length !== stored.length) return matches;

  return steps.map(({ id }, index) => {
    const isReworded = !id && !matches[index] && !matches.includes(stored[index]);
    return isReworded ? stored[index] : matches[index];
  });
}

export function ticksOnRemovedSteps(task: Task, change: TaskChange): TaskChange['checklist'] {
  const stepIds = new Set(idsOf(task.checklist));
  return change.checklist.filter((tick) => tick.done && !stepIds.has(tick.id));
}

type Outcome = Pick<Task, 'state' | 'reason' | 'reasonDetails' | 'finishedAt'>;

/** The rep's fields after a change. `now` stands in for any time that the phone left out. */
export function mergeRepChange(task: Task, change: TaskChange, now: string): TaskWork {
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
