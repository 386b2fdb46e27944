import { findViolations } from './checks';
import { diceFor, type Dice } from './dice';
import { FAULTS } from './faults';
import { bookItem, OFFICE_JOBS } from './officeWork';
import { findPaper, type Paper } from './papers';
import { JOBS, type Job } from './repWork';
import { openWorld, type Rep, type World } from './world';

/**
 * Three reps and their office work at random while things go wrong. The seed fixes what is tried
 * and which faults strike. Syncing runs alongside on real I/O, so its timing differs between runs.
 */
export async function simulate({ seed, operations }: { seed: string; operations: number }) {
  const world = await openWorld();
  let recoveries = 0;

  for (let operation = 0; operation < operations; operation++) {
    const dice = diceFor(`${seed}/${operation}`);
    const rep = dice.pick(world.reps);
    if (dice.chance(40)) dice.pick(FAULTS)(rep.phone, dice, world);
    if (dice.chance(25)) await dice.pick(OFFICE_JOBS)(world, dice);
    while (rep.phone.status() !== 'signedIn') {
      await recover(rep);
      recoveries += 1;
    }
    await work(rep, dice);
  }

  await settle(world);
  const feed = await world.office.readFeed();
  for (const item of feed.filter(({ id }) => id > world.answeredThrough)) bookItem(world, item);
  return { feed, recoveries, violations: await findViolations(world, feed) };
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
  rep.papers.push(...attempts.flatMap((attempt) => findPaper(phone, attempt) ?? []));
  if (waitsForSync) await phone.untilKilled(sync.whenIdle());
}

async function settle({ reps, stragglers }: World) {
  for (const release of stragglers) release();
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
