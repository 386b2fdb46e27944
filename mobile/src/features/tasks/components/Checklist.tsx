import { missingSteps, type Task } from '@vanround/domain';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { toggleStep } from '@/data/tasks/toggleStep';
import { useStore } from '@/hooks/useStore';

import { StepRow } from './StepRow';

interface Props {
  task: Task;
  /** Set once required steps have blocked "Mark done". */
  pointOutMissing: boolean;
}

export function Checklist({ task, pointOutMissing }: Props) {
  const store = useStore();
  const ticked = task.checklist.filter((step) => step.done);
  const missing = pointOutMissing && task.state === 'open' ? missingSteps(task.checklist) : [];

  return (
    <>
      <SectionHeading
        icon="list-checks"
        title="Checklist"
        detail={`${ticked.length} of ${task.checklist.length}`}
      />
      <RowGroup>
        {task.checklist.map((step) => (
          <StepRow
            key={step.id}
            step={step}
            isMissing={missing.includes(step)}
            readOnly={task.state !== 'open'}
            onToggle={() => toggleStep(store, { taskId: task.id, stepId: step.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
