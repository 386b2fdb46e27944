import { router } from 'expo-router';

export function openCashEntry(id: string): void {
  router.navigate({ pathname: '/cash/[id]', params: { id } });
}
