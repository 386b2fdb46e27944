import type { SwapSide } from '@/data/packaging/readSwap';

interface SideWords {
  verb: string;
  direction: string;
  quantity: 'issued' | 'accepted';
}

export const SIDES: Record<SwapSide, SideWords> = {
  packagingOut: { verb: 'Issue', direction: 'Leave with the customer', quantity: 'issued' },
  packagingIn: { verb: 'Accept', direction: 'Take back into the van', quantity: 'accepted' },
};
