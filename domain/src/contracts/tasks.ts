import { z } from 'zod';

import { findReasonProblem, type Outcome } from '../tasks/reasons';
import {
  dateField,
  hasUniqueIds,
  idField,
  instantField,
  requiredTextField,
  textField,
  uuidField,
} from './fields';

const TASK_LIMITS = {
  title: 200,
  notes: 10_000,
  steps: 100,
  stepLabel: 200,
  reason: 500,
} as const;

export const planSchema = z.object({
  id: idField,
  userId: idField,
  name: requiredTextField(200),
  note: textField(TASK_LIMITS.notes),
  startDate: dateField,
  endDate: dateField,
});
export type Plan = z.infer<typeof planSchema>;

export const stepSchema = z.object({
  id: requiredTextField(TASK_LIMITS.stepLabel),
  label: requiredTextField(TASK_LIMITS.stepLabel),
  required: z.boolean().default(false),
  done: z.boolean().default(false),
  doneAt: instantField.nullable().default(null),
});
export type Step = z.infer<typeof stepSchema>;

export function checklistOf<Item extends z.ZodType>(step: Item) {
  return z.array(step).max(TASK_LIMITS.steps, `Use at most ${TASK_LIMITS.steps} steps`);
}

export const taskSchema = z.object({
  id: idField,
  userId: idField,
  customerId: idField.nullable(),
  planId: idField.nullable(),
  position: z.int().min(0).max(1_000_000).nullable(),
  title: requiredTextField(TASK_LIMITS.title, 'Enter a title'),
  instructions: textField(TASK_LIMITS.notes),
  dueDate: dateField,
  checklist: checklistOf(stepSchema).refine(hasUniqueIds, 'Two steps have the same id'),
  state: z.enum(['open', 'done', 'notDone']),
  reason: textField(TASK_LIMITS.reason).nullable(),
  reasonDetails: textField(TASK_LIMITS.reason).nullable(),
  notes: textField(TASK_LIMITS.notes),
  finishedAt: instantField.nullable(),
  followUpOf: idField.nullable(),
});
export type Task = z.infer<typeof taskSchema>;
export type TaskState = Task['state'];

/** A task that the rep made. Work on it follows as changes. */
export const newTaskSchema = z.object({
  id: uuidField,
  title: taskSchema.shape.title,
  dueDate: dateField,
  customerId: taskSchema.shape.customerId.default(null),
  instructions: taskSchema.shape.instructions.default(''),
  checklist: taskSchema.shape.checklist.default([]),
  followUpOf: taskSchema.shape.followUpOf.default(null),
});
export type NewTask = z.infer<typeof newTaskSchema>;

function requireReason(outcome: Outcome & { state?: TaskState }, context: z.RefinementCtx) {
  const problem = outcome.state === 'notDone' ? findReasonProblem(outcome) : null;
  if (problem)
    context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
}

/** The fields that the rep owns. One that is left out stays as it was. */
export const taskChangeSchema = taskSchema
  .pick({ state: true, reason: true, reasonDetails: true, notes: true, finishedAt: true })
  .partial()
  .extend({
    changeId: uuidField,
    checklist: checklistOf(stepSchema.pick({ id: true, done: true, doneAt: true })).default([]),
  })
  .superRefine(requireReason);
export type TaskChange = z.infer<typeof taskChangeSchema>;
