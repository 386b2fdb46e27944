import { isOverdue, plusDays, type CalendarDate, type Format } from '@vanround/domain';

import { BandButton } from '@/components/BandButton';
import { BandHeading } from '@/components/BandHeading';
import { BandPill } from '@/components/BandPill';
import { Cluster } from '@/components/Cluster';
import type { TaskDetail } from '@/data/tasks/reads';
import { useContact } from '@/hooks/useContact';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { openCustomer } from '@/widgets/customers/openCustomer';

import { DeliveryPill } from './DeliveryPill';

function placeInPlan({ planName, position, followUpOf }: TaskDetail): string {
  if (planName === null) return followUpOf ? 'Follow-up' : 'Task';
  return position === null ? planName : `${planName} · Stop ${position}`;
}

function describeDue(dueDate: CalendarDate, today: CalendarDate, format: Format): string {
  if (dueDate === today) return 'Due today';
  if (dueDate === plusDays(today, 1)) return 'Due tomorrow';
  return `Due ${format.shortDay(dueDate)}`;
}

export function TaskBand({ task }: { task: TaskDetail }) {
  const today = useToday();
  const format = useFormat();

  return (
    <>
      <BandHeading overline={placeInPlan(task)} title={task.title} />
      <Cluster>
        <StatePill task={task} />
        <BandPill label={describeDue(task.dueDate, today, format)} />
        <DeliveryPill delivery={task.delivery} />
      </Cluster>
      {task.customer && <CustomerButtons {...task.customer} />}
    </>
  );
}

function StatePill({ task }: { task: TaskDetail }) {
  const today = useToday();

  if (task.state === 'done') return <BandPill label="Done" icon="check" tone="good" />;
  if (task.state === 'notDone') return <BandPill label="Not done" icon="x" tone="bad" />;
  if (isOverdue(task, today)) return <BandPill label="Overdue" icon="clock-alert" tone="bad" />;
  return <BandPill label="Open" icon="clock" tone="highlight" />;
}

function CustomerButtons({ id, name, phone }: NonNullable<TaskDetail['customer']>) {
  const { call } = useContact();

  return (
    <Cluster>
      <BandButton link icon="store" label={name} onPress={() => openCustomer({ id })} />
      {phone ? <BandButton icon="phone" label="Call" onPress={() => call(phone)} /> : null}
    </Cluster>
  );
}
