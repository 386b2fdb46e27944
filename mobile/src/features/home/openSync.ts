import { router } from 'expo-router';

export function openSync(): void {
  router.navigate('/sync');
}
