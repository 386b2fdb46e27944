import { findViolations } from './checks';
import { diceFor, type Dice } from './dice';
import { FAULTS } from './faults';
import { bookItem, OFFICE_JOBS } from './officeWork';
import { keepPaper, type Paper } from './papers';
import { JOBS, type Job } from './repWork';
import { openWorld, type Rep, type World } from './world';

// A later count or push would hide a wrong figure, so a long run is checked along the way.
const OPERATIONS_PER_AUDIT = 100;

/**
 * Three reps and their office work at random while things go wrong. The seed fixes what is tried
 * and which faults strike. Syncing runs alongside on real I/O, so its timing differs between runs.
 */
export async function simulate({ seed, operations }: { seed: string; operations: number }) {
  const world = await openWorld();

  for (let done = 1; ; done++) {
    await operate(world, diceFor(`${seed}/${done}`));
    if (done % OPERATIONS_PER_AUDIT !== 0 && done < operations) continue;

    const { feed, violations } = await audit(world);
    if (violations.length > 0 || done >= operations) {
      return { done, feed, violations, recoveries: world.recoveries };
    }
  }
}

async function operate(world: World, dice: Dice) {
  const rep = dice.pick(world.reps);
  if (dice.chance(40)) dice.pick(FAULTS)(rep.phone, dice, world);
  if (dice.chance(25)) await dice.pick(OFFICE_JOBS)(world, dice);
  while (rep.phone.status() !== 'signedIn') {
    await recover(rep);
    world.recoveries += 1;
  }
  await work(rep, dice);
}

async function audit(world: World) {
  await settle(world);
  const feed = await world.office.readFeed();
  const allBooked = { ...world, books: new Map(world.books) };
  for (const item of feed.filter(({ id }) => id > world.answeredThrough)) bookItem(allBooked, item);
  return { feed, violations: await findViolations(allBooked, feed) };
}

/** Opens the app again, or finds signal and signs in again. Either may be cut short in its turn. */
function recover({ phone }: Rep): Promise<void> {
  if (phone.status() === 'killed') return phone.untilKilled(phone.restart());
  phone.network.goOnline();
  return phone.untilKilled(phone.signIn());
}

async function work(rep: Rep, dice: Dice) {
  const { phone } = rep;
  const { store, sync } = phone.session;
  const attempts: Pick<Paper, 'kind' | 'id'>[] = [];
  const job: Job = { rep, dice, store, sync, attempt: (kind, id) => attempts.push({ kind, id }) };
  const waitsForSync = dice.chance(50);

  await phone.untilKilled(dice.pick(JOBS)(job));
  for (const attempt of attempts) keepPaper(phone, rep.papers, attempt);
  if (waitsForSync) await phone.untilKilled(sync.whenIdle());
}

async function settle({ reps, stragglers }: World) {
  for (const release of stragglers.splice(0)) release();
  for (const rep of reps) {
    rep.phone.network.forgetFaults();
    rep.phone.network.goOnline();
    await rep.phone.restart();
    if (rep.phone.status() !== 'signedIn') await recover(rep);
    await rep.phone.syncNow();
  }
  // Reps share customers, so each needs what the others have only just sent.
  for (const { phone } of reps) await phone.syncNow();
}
