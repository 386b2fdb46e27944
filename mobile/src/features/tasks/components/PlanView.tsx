import { isOverdue, tallyTasks, type CalendarDate, type Plan } from '@vanround/domain';

import { BandHeading } from '@/components/BandHeading';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import type { ListSection } from '@/components/SectionedList';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { useIsShortScreen } from '@/theme/useIsShortScreen';
import { countOf } from '@/utils/countOf';
import { openTask } from '@/widgets/tasks/openTask';
import { TallyCard } from '@/widgets/tasks/TallyCard';

import { Memo } from './Memo';
import { StopRow } from './StopRow';

interface Props {
  plan: Plan;
  stops: TaskSummary[];
}

export function PlanView({ plan, stops }: Props) {
  const today = useToday();
  const format = useFormat();
  const { syncNow } = useSync();
  const isShort = useIsShortScreen();
  const days = [...new Set(stops.map((stop) => stop.dueDate))];
  const openStops = stops.filter((stop) => stop.state === 'open');
  const nextStop = openStops.find((stop) => !isOverdue(stop, today)) ?? openStops[0];
  const dates =
    plan.startDate === plan.endDate
      ? format.longDay(plan.startDate)
      : `${format.shortDay(plan.startDate)} – ${format.shortDay(plan.endDate)}`;

  function sectionOf(day: CalendarDate): ListSection<TaskSummary> {
    const data = stops.filter((stop) => stop.dueDate === day);
    const { finished, all } = tallyTasks(data);
    const title = format.relativeDay(day, today);
    return {
      key: day,
      heading: { icon: 'route', tone: 'info', title, detail: `${finished} of ${all}` },
      data,
    };
  }

  const heading = (
    <BandHeading
      overline={`Plan · ${countOf(stops.length, 'stop')}`}
      title={plan.name}
      titleLines={2}
      subtitle={dates}
    />
  );

  return (
    <Screen
      {...(isShort ? { title: plan.name, subtitle: dates } : { band: heading })}
      footer={nextStop && <Button label="Open next stop" onPress={() => openTask(nextStop.id)} />}
    >
      <RowList
        header={
          <>
            {stops.length > 0 && <TallyCard tally={tallyTasks(stops)} />}
            <Memo heading="From the office" text={plan.note} />
          </>
        }
        sections={days.map(sectionOf)}
        keyOf={(stop) => stop.id}
        renderItem={(stop) => <StopRow stop={stop} isNext={stop === nextStop} />}
        empty={
          <EmptyState
            icon="route"
            title="No stops yet"
            message="Pull down to get the latest from the office."
          />
        }
        onRefresh={syncNow}
      />
    </Screen>
  );
}
