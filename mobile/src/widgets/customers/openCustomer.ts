import { router } from 'expo-router';

export function openCustomer({ id }: { id: string }): void {
  router.navigate({ pathname: '/customers/[id]', params: { id } });
}
