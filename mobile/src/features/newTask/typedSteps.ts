import { checklistOf, stepSchema } from '@vanround/domain';
import { z } from 'zod';

import { problemWith } from '@/utils/problemWith';

export interface TypedStep {
  key: number;
  label: string;
  error: string | null;
}

export interface TypedSteps {
  list: TypedStep[];
  error: string | null;
}

export type StepEdit =
  | { kind: 'add' }
  | { kind: 'reword'; key: number; label: string }
  | { kind: 'remove'; key: number };

const stepListSchema = checklistOf(z.unknown());

function typedStep(key: number, label: string): TypedStep {
  // A blank step is no mistake: it is left out of the task.
  const error = label.trim() ? problemWith(stepSchema.shape.label, label.trim()) : null;
  return { key, label, error };
}

export function stepsFrom(labels: readonly string[]): TypedSteps {
  return { list: labels.map((label, index) => typedStep(index + 1, label)), error: null };
}

export function editSteps({ list }: TypedSteps, edit: StepEdit): TypedSteps {
  switch (edit.kind) {
    case 'add': {
      const longer = [...list, typedStep((list.at(-1)?.key ?? 0) + 1, '')];
      const error = problemWith(stepListSchema, longer);
      return { list: error ? list : longer, error };
    }
    case 'reword': {
      const reworded = typedStep(edit.key, edit.label);
      return { list: list.map((step) => (step.key === edit.key ? reworded : step)), error: null };
    }
    case 'remove':
      return { list: list.filter((step) => step.key !== edit.key), error: null };
  }
}
