import { creditExcess, type ApprovalRequest, type Format } from '@vanround/domain';

import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { approve } from '@/data/drafts/approve';
import type { Draft } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';
import { useStore } from '@/hooks/useStore';
import { AdminPinSheet } from '@/widgets/AdminPinSheet';

import type { DraftSheetProps } from '../types';

interface Props extends DraftSheetProps {
  requests: ApprovalRequest[];
  onApproved: () => void;
}

function describe({ kind, productId, amount }: ApprovalRequest, draft: Draft, { money }: Format) {
  if (kind === 'cashRefund') {
    return { title: 'Cash refund', subtitle: `${money(amount)} with no original sale` };
  }
  if (kind === 'creditLimit') {
    const excess = draft.customer && creditExcess(draft, draft.customer);
    return { title: 'Credit limit', subtitle: excess && `Exceeded by ${money(excess)}` };
  }
  const line = draft.lines.find((priced) => priced.productId === productId);
  return {
    title: line?.name ?? 'Low price',
    subtitle:
      line?.minimumPrice &&
      `${money(amount)} net, below the minimum of ${money(line.minimumPrice)}`,
  };
}

export function ApprovalSheet({ draft, requests, onApproved, onClose }: Props) {
  const store = useStore();
  const format = useFormat();

  async function recordApproval() {
    await approve(store, draft.id, requests);
    onApproved();
  }

  return (
    <AdminPinSheet
      title="Approval needed"
      message="The office will see what was approved."
      confirmLabel="Approve and register"
      onApproved={recordApproval}
      onClose={onClose}
    >
      <RowGroup>
        {requests.map((request, index) => (
          <Row
            key={index}
            leading={<Plate icon="lock-keyhole" tone="waiting" />}
            {...describe(request, draft, format)}
          />
        ))}
      </RowGroup>
    </AdminPinSheet>
  );
}
