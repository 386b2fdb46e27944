import type { Draft } from '@/data/drafts/types';

export interface DraftSheetProps {
  draft: Draft;
  onClose: () => void;
}
