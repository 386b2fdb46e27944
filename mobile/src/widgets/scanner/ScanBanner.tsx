import { Banner } from '@/components/Banner';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';

import type { ScanOutcome } from './useScanning';

export function ScanBanner({ outcome, onSearch }: { outcome: ScanOutcome; onSearch: () => void }) {
  switch (outcome.kind) {
    case 'found':
      return <AddedBanner {...outcome} />;
    case 'notFound':
      return (
        <Banner
          tone="bad"
          icon="search-x"
          title="Product not found"
          message={`Code ${outcome.code}`}
          action={{ label: 'Search', onPress: onSearch }}
        />
      );
    case 'ambiguous':
      return (
        <Banner
          tone="bad"
          icon="search"
          title="Which product is it?"
          message={`Several products have the code ${outcome.code}`}
          action={{ label: 'Search', onPress: onSearch }}
        />
      );
    case 'invalid':
      return (
        <Banner
          tone="bad"
          icon="triangle-alert"
          title="Invalid barcode"
          message={`${outcome.code} has a wrong check digit or no weight. Check it against the label.`}
        />
      );
    case 'refused':
      return (
        <Banner tone="bad" icon="triangle-alert" title="Not added" message={outcome.message} />
      );
  }
}

function AddedBanner({ product, qty, lineQty }: Extract<ScanOutcome, { kind: 'found' }>) {
  const { quantity } = useFormat();
  const message = `Added ${quantity(qty, product)} · ${quantity(lineQty, product)} in all`;
  useAnnouncement(`${product.name}. ${message}`);

  return <Banner tone="good" icon="circle-check" title={product.name} message={message} />;
}
