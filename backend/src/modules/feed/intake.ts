import { idsOf, type FeedItem, type Movement } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { insertRows, isAnyOf } from '../../db/sql';
import { conflict } from '../../refusals';
import type { Write } from '../companies/company';
import { shareWrites } from '../companies/sharedWrites';
import { addMovements } from '../figures/movements';
import type { Envelope } from './envelope';
import { shortageFlags, type Flag } from './flags';
import { readLastFeedId } from './reads';
import { feed, type FeedRow } from './tables';

/** An outbox item, under the phone's uuid for it. */
export interface Arrival<Item> extends Envelope {
  id: string;
  item: Item;
}

export interface Booking {
  arrival: Arrival<unknown>;
  entityId: string;
  body: FeedItem['body'];
  flags: Flag[];
  movements: Movement[];
}

/** Stores new items of one kind, or throws a refusal. */
type Book<Item> = (write: Write, arrivals: Arrival<Item>[]) => Promise<Booking[]>;

/**
 * Returns the function that takes an outbox item. The item, its movements and its feed entry are
 * stored in one transaction. A repeat changes nothing, and a refusal leaves no trace.
 */
export function createIntake<Item>(kind: FeedItem['kind'], book: Book<Item>) {
  const store = shareWrites(async (write, arrivals: Arrival<Item>[]) => {
    const unseen = await withoutRepeats(write, kind, arrivals);
    if (unseen.length > 0) await appendToFeed(write, kind, await book(write, unseen));
  });

  return async (arrival: Arrival<Item>) => {
    await store(arrival.rep.company, arrival);
    return { id: arrival.id };
  };
}

/** For a kind whose items are booked one after another. */
export function oneByOne<Item>(
  book: (write: Write, arrival: Arrival<Item>) => Promise<Booking>,
): Book<Item> {
  return async (write, arrivals) => {
    const bookings = [];
    for (const arrival of arrivals) bookings.push(await book(write, arrival));
    return bookings;
  };
}

async function withoutRepeats<Item>(
  { db, companyId }: Write,
  kind: FeedItem['kind'],
  arrivals: Arrival<Item>[],
) {
  const stored = await db
    .select({ id: feed.itemId, requestHash: feed.requestHash })
    .from(feed)
    .where(
      and(
        isAnyOf(feed.itemId, idsOf(arrivals)),
        eq(feed.kind, kind),
        eq(feed.companyId, companyId),
      ),
    );
  const hashes = new Map(stored.map(({ id, requestHash }) => [id, requestHash]));

  const unseen = [];
  for (const arrival of arrivals) {
    const seenAs = hashes.get(arrival.id);
    if (seenAs === arrival.requestHash) continue;
    if (seenAs) throw conflict('Something else was already sent with this id.');
    hashes.set(arrival.id, arrival.requestHash);
    unseen.push(arrival);
  }
  return unseen;
}

async function appendToFeed(write: Write, kind: FeedItem['kind'], bookings: Booking[]) {
  const { db, companyId, stamp } = write;
  const firstId = (await readLastFeedId(write)) + 1;
  const entries = bookings.map((booking, index) => ({ ...booking, feedId: firstId + index }));

  const overdrawing = await addMovements(
    write,
    entries.flatMap(({ movements, feedId }) =>
      movements.map((movement) => ({ feedId, ...movement })),
    ),
  );
  await insertRows(
    db,
    feed,
    entries.map(({ feedId, arrival, entityId, body, flags }): FeedRow => ({
      companyId,
      id: feedId,
      kind,
      itemId: arrival.id,
      requestHash: arrival.requestHash,
      userId: arrival.rep.user.id,
      deviceId: arrival.rep.deviceId,
      sequence: arrival.sequence,
      receivedAt: stamp,
      status: 'waiting',
      entityId,
      body,
      flags: [
        ...flags,
        ...shortageFlags(overdrawing.filter((movement) => movement.feedId === feedId)),
      ],
    })),
  );
}
