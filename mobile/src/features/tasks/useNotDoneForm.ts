import { findReasonProblem, taskSchema, type CalendarDate } from '@vanround/domain';
import { useState } from 'react';

import { markNotDone } from '@/data/tasks/markNotDone';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { problemWith } from '@/utils/problemWith';

interface Answers {
  reason: string;
  reasonDetails: string;
  followUpOn: CalendarDate | null;
}

const BLANK: Answers = { reason: '', reasonDetails: '', followUpOn: null };

export type NotDoneForm = ReturnType<typeof useNotDoneForm>;

/** Lives in the screen rather than the sheet, so that closing the sheet loses no answer. */
export function useNotDoneForm(taskId: string, onSaved: () => void) {
  const store = useStore();
  const [answers, setAnswers] = useState(BLANK);
  const [wasRefused, setWasRefused] = useState(false);

  const missing = wasRefused ? findReasonProblem(answers) : null;
  const detailsProblem = problemWith(taskSchema.shape.reasonDetails, answers.reasonDetails);

  const submit = useAction(async () => {
    if (detailsProblem) return;
    const result = await markNotDone(store, { taskId, ...answers });

    setWasRefused(result === 'reasonMissing');
    if (result === 'reasonMissing') return;
    setAnswers(BLANK);
    onSaved();
  });

  return {
    answers,
    answer: (changed: Partial<Answers>) => setAnswers((before) => ({ ...before, ...changed })),
    hasTypedText: answers.reasonDetails.trim() !== '',
    reasonError: missing?.field === 'reason' ? missing.message : null,
    detailsError: missing?.field === 'reasonDetails' ? missing.message : detailsProblem,
    submit: submit.run,
  };
}
