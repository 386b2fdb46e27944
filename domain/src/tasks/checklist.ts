import type { Step } from '../contracts';

export function withStepToggled(checklist: readonly Step[], stepId: string, now: Date): Step[] {
  return checklist.map((step) => {
    if (step.id !== stepId) return step;
    return { ...step, done: !step.done, doneAt: step.done ? null : now.toISOString() };
  });
}

/** The steps that keep a task from being marked done. */
export function missingSteps(checklist: readonly Step[]): Step[] {
  return checklist.filter((step) => step.required && !step.done);
}
