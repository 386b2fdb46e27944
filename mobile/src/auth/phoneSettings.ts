import { companySettingsSchema } from '@vanround/domain';
import { z } from 'zod';

import { fiscalPairingSchema } from '@/data/fiscal/pairing';
import { storedValue } from '@/devices/storedValue';
import type { KeyValueStore } from '@/devices/types';
import { observable } from '@/utils/observable';

import { nameFrom } from './nameFrom';

const pricingSchema = companySettingsSchema
  .pick({ defaultPriceMode: true, marginType: true, minMarginPct: true })
  .partial();

/** The company settings that an administrator can change on one phone. */
export type PricingSettings = z.infer<typeof pricingSchema>;

const printersSchema = z.object({
  printer: z.object({ name: z.string(), url: z.string() }).nullable().default(null),
  paper: z.enum(['a4', 'roll']).default('a4'),
  fiscalPrinter: fiscalPairingSchema.nullable().default(null),
});
export type PrinterSettings = z.infer<typeof printersSchema>;

const settingsSchema = printersSchema.extend({
  ownPricing: pricingSchema.default({}),
  /** What the office last sent, which shows when it changes something. */
  officePricing: pricingSchema.default({}),
});
type Settings = z.infer<typeof settingsSchema>;

export type PhoneSettings = Awaited<ReturnType<typeof openPhoneSettings>>;

/** What an administrator has set on this phone. All the company's reps on it share them. */
export async function openPhoneSettings(preferences: KeyValueStore, companyCode: string) {
  const stored = storedValue(preferences, `settings-${nameFrom(companyCode)}`, settingsSchema);
  const current = observable((await stored.read()) ?? settingsSchema.parse({}));

  async function update(change: Partial<Settings>): Promise<void> {
    const changed = settingsSchema.parse({ ...current.get(), ...change });
    await stored.write(changed);
    current.set(changed);
  }

  /** A setting that the office has changed replaces this phone's own. */
  async function takeFromOffice(latest: PricingSettings): Promise<void> {
    const { ownPricing, officePricing } = current.get();
    const changed: string[] = pricingSchema
      .keyof()
      .options.filter((name) => latest[name] !== officePricing[name]);
    if (changed.length === 0) return;

    const kept = Object.entries(ownPricing).filter(([name]) => !changed.includes(name));
    await update({ officePricing: latest, ownPricing: Object.fromEntries(kept) });
  }

  return { current, update, takeFromOffice };
}
