import type { FeedItem } from '@vanround/domain';

import type { Office } from './office';

const POLL_INTERVAL_MS = 1000;

/** Why the ERP won't book an item, or `null` if it will. */
export type FindObjection = (item: FeedItem) => string | null;

/** Books what is waiting in the feed past `after`, and returns where to go on from. */
export async function bookFeed(
  office: Office,
  findObjection: FindObjection,
  after = 0,
): Promise<number> {
  const items = await office.readFeed(after);
  for (const item of items.filter(({ status }) => status === 'waiting')) {
    const objection = findObjection(item);
    await (objection ? office.reject(item.id, objection) : office.accept(item.id));
  }
  return items.at(-1)?.id ?? after;
}

/** Follows the feed as an ERP's connector would, until it is stopped. */
export function keepBooking(
  office: Office,
  findObjection: FindObjection,
): { stop(): Promise<void> } {
  let after = 0;
  let booking: Promise<void> | undefined;

  async function book() {
    try {
      after = await bookFeed(office, findObjection, after);
    } catch (error) {
      console.error(`The stand-in ERP could not book the feed. ${error}`);
    }
    booking = undefined;
  }

  const timer = setInterval(() => (booking ??= book()), POLL_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await booking;
    },
  };
}
