import { useState } from 'react';

import { readOpenTasksOf, type TaskSummary } from '@/data/tasks/lists';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { openTask } from '@/widgets/tasks/openTask';

import { WhichTaskSheet } from './components/WhichTaskSheet';

/** Opens the customer's one open task. With none or several, `sheet` asks what to do. */
export function useCompleteTask(customerId: string) {
  const { db } = useStore();
  const [choices, setChoices] = useState<TaskSummary[] | null>(null);

  const { run: start } = useAction(async () => {
    const tasks = await readOpenTasksOf(db, customerId);
    const [first] = tasks;
    if (first && tasks.length === 1) openTask(first.id);
    else setChoices(tasks);
  });

  const sheet = choices && (
    <WhichTaskSheet customerId={customerId} tasks={choices} onClose={() => setChoices(null)} />
  );
  return { start, sheet };
}
