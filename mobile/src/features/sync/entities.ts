import type { IconName } from '@/components/icons';
import type { OutboxEntry } from '@/data/outbox/reads';
import { openCashEntry } from '@/widgets/cash/openCashEntry';
import { openDocument } from '@/widgets/documents/openDocument';
import { openTask } from '@/widgets/tasks/openTask';

export const entities: Record<OutboxEntry['entity'], { icon: IconName; open(id: string): void }> = {
  task: { icon: 'list-checks', open: openTask },
  document: { icon: 'file-text', open: (id) => openDocument({ id }) },
  undoing: { icon: 'undo-2', open: (id) => openDocument({ id }) },
  fiscalisation: { icon: 'stamp', open: (id) => openDocument({ id }) },
  cash: { icon: 'hand-coins', open: openCashEntry },
};

export function openEntry({ entity, entityId }: OutboxEntry): void {
  entities[entity].open(entityId);
}
