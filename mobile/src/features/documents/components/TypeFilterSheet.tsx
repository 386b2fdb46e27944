import { DOCUMENT_TYPE_NAMES, DOCUMENT_TYPES, type DocumentType } from '@vanround/domain';

import { BottomSheet } from '@/components/BottomSheet';
import { ChoiceChips } from '@/components/ChoiceChips';
import { documentIcons } from '@/widgets/documents/documentLooks';

const options = [
  { value: null, label: 'All types' },
  ...DOCUMENT_TYPE_NAMES.map((type) => ({
    value: type,
    label: DOCUMENT_TYPES[type].label,
    icon: documentIcons[type],
  })),
];

interface Props {
  value: DocumentType | null;
  onChange: (type: DocumentType | null) => void;
  onClose: () => void;
}

export function TypeFilterSheet({ value, onChange, onClose }: Props) {
  function choose(type: DocumentType | null) {
    onClose();
    onChange(type);
  }

  return (
    <BottomSheet title="Show which type?" onClose={onClose}>
      <ChoiceChips options={options} value={value} onChange={choose} />
    </BottomSheet>
  );
}
