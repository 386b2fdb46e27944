import type { Action } from '@/components/action';
import { EmptyState } from '@/components/EmptyState';

export function NoLines({ shortcut }: { shortcut?: Action }) {
  return (
    <EmptyState
      icon="package"
      title="No lines yet"
      message="Add a product, or scan its barcode."
      action={shortcut}
    />
  );
}
