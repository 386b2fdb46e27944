import { describeReportedTask, tallyTasks, type ReportedTask } from '@vanround/domain';

import { GrowingRows } from '@/components/GrowingRows';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/SectionHeading';
import { openTask } from '@/widgets/tasks/openTask';
import { TallyCard } from '@/widgets/tasks/TallyCard';

import { NothingCard } from './NothingCard';

export function DayTasks({ tasks }: { tasks: ReportedTask[] }) {
  const tally = tallyTasks(tasks);
  const notDone = tasks.filter((task) => task.state === 'notDone');

  return (
    <>
      <SectionHeading icon="list-checks" title="Tasks" detail={tally.all} />
      {tally.all > 0 ? <TallyCard tally={tally} /> : <NothingCard text="No tasks on this day" />}
      {notDone.length > 0 && (
        <GrowingRows
          items={notDone}
          renderItem={(task) => (
            <Row
              key={task.id}
              leading={<Plate icon="x" tone="bad" />}
              title={task.title}
              subtitle={describeReportedTask(task)}
              onPress={() => openTask(task.id)}
            />
          )}
        />
      )}
    </>
  );
}
