import type { Agenda, TaskState } from '@vanround/domain';

import type { ListSection } from '@/components/SectionedList';
import type { TaskSummary } from '@/data/tasks/lists';

import { openPlan } from './openPlan';

export type StateFilter = TaskState | 'all';

type Section = ListSection<TaskSummary>;

function openSections({ overdue, plans, outsidePlans }: Agenda<TaskSummary>): Section[] {
  return [
    {
      key: 'overdue',
      heading: { icon: 'clock-alert', tone: 'bad', title: 'Overdue', detail: overdue.length },
      data: overdue,
    },
    ...plans.map(({ planId, openStops, tally }): Section => ({
      key: `plan ${planId}`,
      heading: {
        icon: 'route',
        tone: 'info',
        title: openStops[0]?.planName ?? '',
        detail: `${tally.finished} of ${tally.all}`,
        onPress: () => openPlan(planId),
      },
      data: openStops,
    })),
    {
      key: 'outsidePlans',
      heading: {
        icon: 'clock',
        tone: 'waiting',
        title: plans.length > 0 ? 'Other tasks' : 'To do',
        detail: outsidePlans.length,
      },
      data: outsidePlans,
    },
  ];
}

function finishedSection(tasks: TaskSummary[]): Section {
  return {
    key: 'finished',
    heading: { icon: 'circle-check', tone: 'good', title: 'Finished', detail: tasks.length },
    data: tasks,
  };
}

export function agendaSections(agenda: Agenda<TaskSummary>, filter: StateFilter): Section[] {
  if (filter === 'all') return [...openSections(agenda), finishedSection(agenda.finished)];
  if (filter === 'open') return openSections(agenda);
  return [finishedSection(agenda.finished.filter((task) => task.state === filter))];
}
