import { DOCUMENT_TYPES, isCount, isStockRelated } from '@vanround/domain';
import { router } from 'expo-router';

import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { goesOnDocument } from '@/data/drafts/counting';
import { useStockMenuItem } from '@/widgets/documents/useStockMenuItem';

import { useWholeVan } from '../count/useWholeVan';
import type { DraftSheetProps } from '../types';

interface Props extends DraftSheetProps {
  onNote: () => void;
  onDelete: () => void;
}

export function DraftMenu({ draft, onNote, onDelete, onClose }: Props) {
  const synchroniseStock = useStockMenuItem();
  const wholeVan = useWholeVan(draft.id);

  const items: MenuItem[] = [
    { icon: 'notebook-pen', label: draft.note ? 'Change the note' : 'Add a note', onPress: onNote },
    { icon: 'trash', label: 'Delete draft', destructive: true, onPress: onDelete },
  ];
  if (draft.lines.some(goesOnDocument)) {
    items.unshift({
      icon: 'printer',
      label: 'Print preview',
      onPress: () =>
        router.navigate({ pathname: '/print/document/[id]', params: { id: draft.id } }),
    });
  }
  if (isCount(draft)) {
    items.unshift({ icon: 'truck', label: 'Count the whole van', onPress: wholeVan.run });
  }
  if (isStockRelated(draft)) items.unshift(synchroniseStock);

  return (
    <MenuSheet
      title={DOCUMENT_TYPES[draft.type].label}
      subtitle={draft.buyer?.name}
      items={items}
      onClose={onClose}
    />
  );
}
