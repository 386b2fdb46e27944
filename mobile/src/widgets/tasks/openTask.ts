import { router } from 'expo-router';

export function openTask(id: string): void {
  router.navigate({ pathname: '/tasks/[id]', params: { id } });
}
