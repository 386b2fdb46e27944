import { dateField, taskSchema } from '@vanround/domain';
import { useEffect, useMemo, useReducer, useState } from 'react';

import { readCustomer } from '@/data/customers/reads';
import { createTask } from '@/data/tasks/createTask';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { useRead } from '@/hooks/useRead';
import { useStore } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { messageOf } from '@/utils/messageOf';
import { problemWith } from '@/utils/problemWith';

import { editSteps, stepsFrom } from './typedSteps';
import type { UnsavedTask } from './useUnsavedTask';

export interface NewTaskFormProps {
  start: UnsavedTask;
  /** Gets the form after each change, and `null` once there is nothing to lose. */
  keep: (task: UnsavedTask | null) => Promise<void>;
}

export function useNewTaskForm({ start, keep }: NewTaskFormProps) {
  const store = useStore();
  const today = useToday();
  const { show } = useNotices();
  const startDate = dateField.catch(today).parse(start.dueDate);

  const [title, setTitle] = useState(start.title ?? '');
  const [customerId, setCustomerId] = useState(start.customerId);
  const [dueDate, setDueDate] = useState(startDate > today ? startDate : today);
  const [steps, editStep] = useReducer(editSteps, start.steps ?? [], stepsFrom);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [createdId, setCreatedId] = useState<string | null>(null);

  const customer = useRead(['customer', customerId], async (db) =>
    customerId ? readCustomer(db, customerId) : null,
  ).data;
  const titleProblem = problemWith(taskSchema.shape.title, title.trim());
  const labels = useMemo(() => steps.list.map((step) => step.label), [steps]);
  const hasText = [title, ...labels].some((text) => text.trim());
  const isUnsaved = hasText && createdId === null;
  const discard = useAction(() => keep(null));

  useEffect(() => {
    const task = isUnsaved ? { title, customerId, dueDate, steps: labels } : null;
    keep(task).catch((error: unknown) => show(messageOf(error), 'error'));
  }, [keep, show, isUnsaved, title, customerId, dueDate, labels]);

  /** Returns the part of the form that stopped it, if any. */
  async function save(): Promise<'title' | 'steps' | null> {
    setHasTriedToSave(true);
    if (titleProblem) return 'title';
    if (steps.list.some((step) => step.error)) return 'steps';

    setCreatedId(
      await createTask(store, { title, dueDate, customerId: customer?.id, steps: labels }),
    );
    return null;
  }

  return {
    title,
    setTitle,
    titleError: hasTriedToSave || title.trim() ? titleProblem : null,
    customer,
    setCustomerId,
    dueDate,
    setDueDate,
    steps,
    editStep,
    hasText,
    save,
    discard: discard.run,
    createdId,
  };
}
