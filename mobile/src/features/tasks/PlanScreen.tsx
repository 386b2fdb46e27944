import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { readPlan } from '@/data/plans/reads';
import { readStopsOf } from '@/data/tasks/lists';
import { useRead } from '@/hooks/useRead';
import { WhenRead } from '@/widgets/WhenRead';

import { PlanView } from './components/PlanView';

export function PlanScreen({ id }: { id: string }) {
  const read = useRead(['plan', id], async (db) => ({
    plan: await readPlan(db, id),
    stops: await readStopsOf(db, id),
  }));

  if (read.data?.plan) return <PlanView plan={read.data.plan} stops={read.data.stops} />;
  return (
    <Screen title="Plan">
      <WhenRead read={read} subject="The plan">
        <EmptyState
          icon="search-x"
          title="This plan is not on your phone"
          message="The office may have deleted it or given it to someone else."
          action={{ label: 'See your tasks', onPress: () => router.dismissTo('/tasks') }}
        />
      </WhenRead>
    </Screen>
  );
}
