import { addProduct } from '@/data/drafts/addProduct';
import { useStore } from '@/hooks/useStore';
import { Scanner } from '@/widgets/scanner/Scanner';
import type { AddScanned } from '@/widgets/scanner/useScanning';

import type { DraftSheetProps } from '../types';

interface Props extends DraftSheetProps {
  onSearch: () => void;
}

export function DraftScanner({ draft, onSearch, onClose }: Props) {
  const store = useStore();

  const addScanned: AddScanned = async (scanned) => {
    const added = await addProduct(store, { draftId: draft.id, ...scanned });
    if (!added.ok) throw new Error(added.message);
    return added.line.qty;
  };

  return <Scanner onScan={addScanned} onSearch={onSearch} onClose={onClose} />;
}
