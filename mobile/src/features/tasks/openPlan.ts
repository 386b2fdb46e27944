import { router } from 'expo-router';

export function openPlan(id: string): void {
  router.navigate({ pathname: '/plans/[id]', params: { id } });
}
