import { Screen } from '@/components/Screen';
import { useRead } from '@/hooks/useRead';
import { WhenRead } from '@/widgets/WhenRead';

import { NewTaskForm } from './components/NewTaskForm';
import { useUnsavedTask } from './useUnsavedTask';

/** What the screen that the rep came from already knows. */
interface Suggested {
  customerId?: string;
  dueDate?: string;
}

export function NewTaskScreen(suggested: Suggested) {
  const unsaved = useUnsavedTask(suggested.customerId);
  const read = useRead(['unsavedTask', suggested], async () => (await unsaved.read()) ?? suggested);

  if (read.data) return <NewTaskForm start={read.data} keep={unsaved.write} />;
  return (
    <Screen title="New task">
      <WhenRead read={read} subject="The task" />
    </Screen>
  );
}
