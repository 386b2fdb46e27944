import { DOCUMENT_TYPES } from '@vanround/domain';
import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { readUnsettledRejections, type DocumentSummary } from '@/data/documents/lists';
import { useRead } from '@/hooks/useRead';

import { openDocument } from './openDocument';
import { whatNoLongerCounts } from './rejectionCaptions';

function movedCash({ type, paymentMethod }: DocumentSummary): boolean {
  return DOCUMENT_TYPES[type].money !== 'none' && paymentMethod === 'cash';
}

/** Explains why the figures beside it differ from what is in the van and the pouch. */
export function RejectionsBanner({ cashOnly }: { cashOnly?: boolean }) {
  const unsettled = useRead(['unsettledRejections'], readUnsettledRejections).data ?? [];
  const rejections = cashOnly ? unsettled.filter(movedCash) : unsettled;
  const [first] = rejections;
  if (!first) return null;

  const isAlone = rejections.length === 1;
  return (
    <Banner
      tone="bad"
      icon="triangle-alert"
      title={
        isAlone
          ? `${DOCUMENT_TYPES[first.type].label} ${first.number} rejected`
          : `${rejections.length} documents rejected`
      }
      message={whatNoLongerCounts(rejections)}
      onPress={() => (isAlone ? openDocument(first) : router.navigate('/sync'))}
    />
  );
}
