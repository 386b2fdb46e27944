import type { DocumentState } from '@vanround/domain';
import { router } from 'expo-router';

export function openDocument({ id, state }: { id: string; state?: DocumentState }): void {
  const pathname = state === 'draft' ? '/documents/[id]/edit' : '/documents/[id]';
  router.navigate({ pathname, params: { id } });
}
