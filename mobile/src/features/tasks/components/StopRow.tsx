import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import type { TaskSummary } from '@/data/tasks/lists';
import { openTask } from '@/widgets/tasks/openTask';
import { TaskPlate } from '@/widgets/tasks/TaskPlate';

import { TaskBadge } from './TaskBadge';

const STATE_TONES = { open: 'waiting', done: 'good', notDone: 'bad' } as const;

interface Props {
  stop: TaskSummary;
  isNext: boolean;
}

/** Reads as a route: the place comes first, and a stop keeps its number once it is finished. */
export function StopRow({ stop, isNext }: Props) {
  return (
    <Row
      leading={
        stop.position === null ? (
          <TaskPlate task={stop} />
        ) : (
          <Plate text={stop.position} tone={STATE_TONES[stop.state]} />
        )
      }
      title={stop.customerName ?? stop.title}
      subtitle={stop.customerName && stop.title}
      trailing={<TaskBadge task={stop} mark={isNext ? 'next' : undefined} />}
      onPress={() => openTask(stop.id)}
    />
  );
}
