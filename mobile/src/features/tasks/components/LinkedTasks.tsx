import { describeReason, TASK_STATE_LABELS } from '@vanround/domain';

import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { openTask } from '@/widgets/tasks/openTask';

import type { Visit } from '../useVisit';

/** Leads back to the task that this one follows up, and on to its own follow-ups. */
export function LinkedTasks({ original, followUps }: Pick<Visit, 'original' | 'followUps'>) {
  const format = useFormat();
  if (!original && followUps.length === 0) return null;

  return (
    <RowGroup>
      {original && (
        <Row
          leading={<Plate icon="corner-up-left" tone="info" />}
          title={`Original task, ${format.shortDay(original.dueDate)}`}
          subtitle={[TASK_STATE_LABELS[original.state], describeReason(original)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => openTask(original.id)}
        />
      )}
      {followUps.map((followUp) => (
        <Row
          key={followUp.id}
          leading={<Plate icon="corner-down-right" tone="info" />}
          title={`Follow-up on ${format.shortDay(followUp.dueDate)}`}
          subtitle={TASK_STATE_LABELS[followUp.state]}
          onPress={() => openTask(followUp.id)}
        />
      ))}
    </RowGroup>
  );
}
