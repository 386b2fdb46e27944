import type { DocumentState, DocumentType } from '@vanround/domain';

import type { IconName } from '@/components/icons';
import type { Tone } from '@/theme/colors';

export const documentIcons: Record<DocumentType, IconName> = {
  order: 'clipboard-list',
  invoice: 'file-text',
  receipt: 'receipt-text',
  delivery: 'truck',
  return: 'undo-2',
  packagingOut: 'boxes',
  packagingIn: 'package-open',
  stockCount: 'clipboard-check',
  requirement: 'warehouse',
  goodsReceipt: 'package-plus',
  goodsIssue: 'package-minus',
};

export const documentPurposes: Record<DocumentType, string> = {
  order: 'For delivery on another day',
  invoice: 'Sell to a business',
  receipt: 'Sell with VAT in the price',
  delivery: 'Deliver goods and charge for them',
  return: 'Take goods back at today’s prices',
  packagingOut: 'Leave crates or kegs with a customer',
  packagingIn: 'Take back empty crates or kegs',
  stockCount: 'Check what is really in the van',
  requirement: 'Ask a warehouse for goods to load',
  goodsReceipt: 'Load goods into the van',
  goodsIssue: 'Unload goods from the van',
};

export const stateLooks: Record<DocumentState, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'notebook-pen', tone: 'neutral' },
  registered: { icon: 'lock-keyhole', tone: 'waiting' },
  queued: { icon: 'cloud-upload', tone: 'waiting' },
  sent: { icon: 'cloud-check', tone: 'good' },
  rejected: { icon: 'circle-x', tone: 'bad' },
};
