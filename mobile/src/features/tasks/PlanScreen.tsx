import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { readPlan } from '@/data/plans/reads';
import { readStopsOf } from '@/data/tasks/lists';
import { useRead } from '@/hooks/useRead';

import { PlanView } from './components/PlanView';

export function PlanScreen({ id }: { id: string }) {
  const { data, error, retry } = useRead(['plan', id], async (db) => ({
    plan: await readPlan(db, id),
    stops: await readStopsOf(db, id),
  }));

  function renderState() {
    if (error) return <ErrorState title="The plan could not be read" onRetry={retry} />;
    if (!data) return <LoadingState label="Loading the plan" />;
    return (
      <EmptyState
        icon="search-x"
        title="This plan is not on your phone"
        message="The office may have deleted it or given it to someone else."
        action={{ label: 'See your tasks', onPress: () => router.dismissTo('/tasks') }}
      />
    );
  }

  if (!data?.plan) return <Screen title="Plan">{renderState()}</Screen>;
  return <PlanView plan={data.plan} stops={data.stops} />;
}
