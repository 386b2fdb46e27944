import type { Task, TaskChange } from '../contracts';

/** The part of a task that the rep owns. Of a step, that is only its tick. */
export type TaskWork = Pick<
  Task,
  'checklist' | 'notes' | 'state' | 'reason' | 'reasonDetails' | 'finishedAt'
>;

/** Carries all of the rep's work, so a newer change can stand in for an older one. */
export function taskChangeOf(work: TaskWork, changeId: string): TaskChange {
  return {
    changeId,
    state: work.state,
    reason: work.reason,
    reasonDetails: work.reasonDetails,
    finishedAt: work.finishedAt,
    notes: work.notes,
    checklist: work.checklist.map(({ id, done, doneAt }) => ({ id, done, doneAt })),
  };
}

/** The office's version of a task, with the rep's work laid over it. */
export function withWorkKept(fromOffice: Task, work: TaskWork): Task {
  const ticks = new Map(work.checklist.map(({ id, done, doneAt }) => [id, { done, doneAt }]));
  return {
    ...fromOffice,
    state: work.state,
    reason: work.reason,
    reasonDetails: work.reasonDetails,
    finishedAt: work.finishedAt,
    notes: work.notes,
    checklist: fromOffice.checklist.map((step) => ({ ...step, ...ticks.get(step.id) })),
  };
}
