import { dateField, taskSchema } from '@vanround/domain';
import { useReducer, useState } from 'react';

import { readCustomer } from '@/data/customers/reads';
import { createTask } from '@/data/tasks/createTask';
import { useRead } from '@/hooks/useRead';
import { useStore } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { problemWith } from '@/utils/problemWith';

import { editSteps, NO_STEPS } from './typedSteps';

/** What the screen that the rep came from already knows. */
export interface Suggested {
  customerId?: string;
  dueDate?: string;
}

export function useNewTaskForm(suggested: Suggested) {
  const store = useStore();
  const today = useToday();
  const suggestedDate = dateField.catch(today).parse(suggested.dueDate);

  const [title, setTitle] = useState('');
  const [customerId, setCustomerId] = useState(suggested.customerId);
  const [dueDate, setDueDate] = useState(suggestedDate > today ? suggestedDate : today);
  const [steps, editStep] = useReducer(editSteps, NO_STEPS);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [createdId, setCreatedId] = useState<string | null>(null);

  const customer = useRead(['customer', customerId], async (db) =>
    customerId ? readCustomer(db, customerId) : null,
  ).data;
  const titleProblem = problemWith(taskSchema.shape.title, title.trim());
  const labels = steps.list.map((step) => step.label);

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
    hasText: [title, ...labels].some((text) => text.trim()),
    save,
    createdId,
  };
}
