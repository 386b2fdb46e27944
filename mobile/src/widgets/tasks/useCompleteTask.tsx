import { useState } from 'react';

import { MenuSheet } from '@/components/MenuSheet';
import { readOpenTasksOf, type TaskSummary } from '@/data/tasks/lists';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useStore } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';

import { openTask } from './openTask';
import { dueAndProgress } from './taskCaptions';

/** "Complete task" on a customer: opens their one open task, or else asks in `sheet`. */
export function useCompleteTask(customerId: string) {
  const { db } = useStore();
  const [choices, setChoices] = useState<TaskSummary[] | null>(null);

  const { run: start } = useAction(async () => {
    const tasks = await readOpenTasksOf(db, customerId);
    const [first] = tasks;
    if (first && tasks.length === 1) openTask(first.id);
    else setChoices(tasks);
  });

  return {
    start,
    sheet: choices && <WhichTaskSheet tasks={choices} onClose={() => setChoices(null)} />,
  };
}

function WhichTaskSheet({ tasks, onClose }: { tasks: TaskSummary[]; onClose: () => void }) {
  const today = useToday();
  const format = useFormat();

  return (
    <MenuSheet
      title={tasks.length > 0 ? 'Which task?' : 'No open tasks'}
      onClose={onClose}
      items={tasks.map((task) => ({
        icon: 'list-checks',
        label: task.title,
        description: dueAndProgress(task, today, format),
        onPress: () => openTask(task.id),
      }))}
    />
  );
}
