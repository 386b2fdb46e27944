import { router } from 'expo-router';

export function openNewTask(customerId?: string): void {
  router.navigate({ pathname: '/tasks/new', params: { customerId } });
}
