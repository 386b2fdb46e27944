import { DOCUMENT_STATE_LABELS, type DocumentState } from '@vanround/domain';

import { FilterChips } from '@/components/FilterChips';

// What needs the rep comes first. A document is queued as it is registered, so none rests there.
const STATES = ['rejected', 'draft', 'queued', 'sent'] as const;

interface Props {
  counts: Record<DocumentState, number>;
  value: DocumentState | null;
  onChange: (state: DocumentState | null) => void;
}

/** A state that no document is in has no chip, unless it is the chosen one. */
export function StateChips({ counts, value, onChange }: Props) {
  const states = STATES.filter((state) => counts[state] > 0 || state === value);
  if (states.length === 0) return null;

  const total = Object.values(counts).reduce((sum, count) => sum + count);
  const options = [
    { value: null, label: 'All', count: total },
    ...states.map((state) => ({
      value: state,
      label: DOCUMENT_STATE_LABELS[state],
      count: counts[state],
    })),
  ];
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
