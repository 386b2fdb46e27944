import { idsOf } from '@vanround/domain';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { RowList } from '@/components/RowList';

import { DraftNotices } from '../components/DraftNotices';
import type { DraftLinesProps } from '../types';
import { countProgress } from './countProgress';
import { CountRow } from './CountRow';
import { useWholeVan } from './useWholeVan';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'uncounted', label: 'Uncounted' },
  { value: 'differing', label: 'Differences' },
] as const;

type Filter = (typeof FILTERS)[number]['value'];

export function CountLines({ draft, changes, onOpen }: DraftLinesProps) {
  const [filter, setFilter] = useState<Filter>('all');
  // A line stays until a chip is chosen again, or the next would slide under the rep's thumb.
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const wholeVan = useWholeVan(draft.id);
  const progress = countProgress(draft.lines);
  const hasLines = draft.lines.length > 0;
  const shownIds = new Set([...keptIds, ...idsOf(progress[filter])]);

  function choose(chosen: Filter) {
    setFilter(chosen);
    setKeptIds(idsOf(progress[chosen]));
  }

  function renderEmpty() {
    if (!hasLines) {
      return (
        <EmptyState
          icon="list-checks"
          title="What will you count?"
          message="List everything in the van, or scan products as you go."
          action={{ label: 'Count the whole van', icon: 'truck', onPress: wholeVan.run }}
        />
      );
    }
    if (filter === 'uncounted') {
      return (
        <EmptyState
          icon="circle-check"
          tone="good"
          title="Every line is counted"
          message="Register shows you the differences first."
        />
      );
    }
    return (
      <EmptyState
        icon="circle-check"
        tone="good"
        title="No differences"
        message="What you have counted so far is as expected."
      />
    );
  }

  return (
    <RowList
      header={
        <>
          <DraftNotices draft={draft} onOpen={onOpen} />
          {hasLines && (
            <FilterChips
              options={FILTERS.map((option) => ({
                ...option,
                count: progress[option.value].length,
              }))}
              value={filter}
              onChange={choose}
            />
          )}
        </>
      }
      sections={[{ key: 'lines', data: draft.lines.filter((line) => shownIds.has(line.id)) }]}
      keyOf={(line) => line.id}
      renderItem={(line) => <CountRow line={line} changes={changes} />}
      empty={renderEmpty()}
    />
  );
}
