import { DOCUMENT_TYPE_NAMES, DOCUMENT_TYPES, type DocumentRules } from '@vanround/domain';

import { MenuSheet } from '@/components/MenuSheet';
import { startDraft } from '@/data/drafts/startDraft';

import { documentIcons, documentPurposes } from './documentLooks';
import { useStartDocument } from './useStartDocument';

interface Props {
  title: string;
  /** Picks the few types to offer. */
  offers: (rules: DocumentRules) => boolean;
  customerId?: string;
  onClose: () => void;
}

export function NewDocumentSheet({ title, offers, customerId, onClose }: Props) {
  const start = useStartDocument(startDraft);
  const types = DOCUMENT_TYPE_NAMES.filter((type) => offers(DOCUMENT_TYPES[type]));

  return (
    <MenuSheet
      title={title}
      items={types.map((type) => ({
        icon: documentIcons[type],
        label: DOCUMENT_TYPES[type].label,
        description: documentPurposes[type],
        onPress: () => start.run({ type, customerId }),
      }))}
      onClose={onClose}
    />
  );
}
