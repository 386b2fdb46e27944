import type { Decimal } from '@vanround/domain';
import { useState } from 'react';

import { findByBarcode, type Scan } from '@/data/products/findByBarcode';
import { useDevices } from '@/hooks/useDevices';
import { useStore } from '@/hooks/useStore';
import { messageOf } from '@/utils/messageOf';

import { trackSightings } from './sightings';

/** Adds to the product's line and gives its new quantity. It refuses by throwing. */
export type AddScanned = (item: { productId: string; qty: Decimal }) => Promise<Decimal>;

export type ScanOutcome =
  | (Extract<Scan, { kind: 'found' }> & { lineQty: Decimal })
  | { kind: 'notFound' | 'ambiguous' | 'invalid'; code: string }
  | { kind: 'refused'; message: string };

export function useScanning(addScanned: AddScanned) {
  const { db } = useStore();
  const { clock, vibrate } = useDevices();
  const [isNewSighting] = useState(() => trackSightings(clock));
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);
  const [addedCount, setAddedCount] = useState(0);

  async function lookUpAndAdd(code: string): Promise<ScanOutcome> {
    try {
      const scan = await findByBarcode(db, code);
      if (scan.kind !== 'found') return { kind: scan.kind, code };
      return { ...scan, lineQty: await addScanned({ productId: scan.product.id, qty: scan.qty }) };
    } catch (error) {
      return { kind: 'refused', message: messageOf(error) };
    }
  }

  /** Tells whether the code added a product. */
  async function take(code: string): Promise<boolean> {
    const result = await lookUpAndAdd(code);
    const wasAdded = result.kind === 'found';
    setOutcome(result);
    if (wasAdded) setAddedCount((count) => count + 1);
    vibrate(wasAdded ? 'success' : 'error');
    return wasAdded;
  }

  function takeIfNew(code: string): void {
    if (isNewSighting(code)) void take(code);
  }

  return { outcome, addedCount, take, takeIfNew };
}
