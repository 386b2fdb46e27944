import { saveCompanySettings } from '@/data/account/writes';

import type { Access } from './auth';
import type { PricingSettings } from './phoneSettings';

/** Drafts read the stored account, so the change is made there as well as remembered. */
export async function changePricing(
  { settings, store, account }: Access,
  change: PricingSettings,
): Promise<void> {
  await settings.update({ ownPricing: { ...settings.current.get().ownPricing, ...change } });
  account.set(await saveCompanySettings(store, change));
}
