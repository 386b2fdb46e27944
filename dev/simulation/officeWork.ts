import type { FeedItem } from '@vanround/domain';

import { aProduct, aTask, steps } from '../testing';
import type { Dice } from './dice';
import { add, book } from './tally';
import { CUSTOMERS, GOODS, pushBooks, type World } from './world';

/** Books an item from the rep's own copy, so that nothing the server did to it is trusted. */
export function bookItem({ reps, books }: World, { userId, kind, entityId }: FeedItem): void {
  const rep = reps.find(({ id }) => id === userId);
  const paper = rep?.papers.findLast((made) => made.kind === kind && made.id === entityId);
  if (rep && paper) book(books, rep, paper);
}

/** The backend keeps a count that a later document relies on. */
async function tryToReject({ office }: World, { id, body }: FeedItem): Promise<boolean> {
  try {
    await office.reject(id, 'On hold');
    return true;
  } catch (error) {
    if (body.type === 'stockCount' && String(error).includes('answered 409')) return false;
    throw error;
  }
}

async function answerFeed(world: World, dice: Dice) {
  const { office } = world;
  const waiting = await office.readFeed(world.answeredThrough);
  const booked: FeedItem[] = [];
  for (const item of waiting.slice(0, dice.between(1, 25))) {
    const objects = item.kind === 'document' && dice.chance(12);
    if (!objects || !(await tryToReject(world, item))) booked.push(item);
    world.answeredThrough = item.id;
  }
  for (const item of booked) bookItem(world, item);
  if (dice.chance(30)) await pushBooks(world, { includesThrough: world.answeredThrough });
  for (const item of booked) await office.accept(item.id);
}

async function changeFigures(world: World, dice: Dice) {
  const { id, vanId } = dice.pick(world.reps);
  add(world.books, `stock ${vanId} ${dice.pick(GOODS)}`, dice.between(1, 20));
  add(world.books, `balance ${dice.pick(CUSTOMERS)}`, dice.amount(100), dice.pick([1, -1]));
  add(world.books, `cash ${id}`, dice.amount(20));
  await pushBooks(world);
}

async function changePrice({ office }: World, dice: Dice) {
  await office.push('products', [aProduct({ id: dice.pick(GOODS), netPrice: dice.amount(20) })]);
}

async function planTasks({ office, reps, tasks }: World) {
  for (const rep of reps) {
    const task = aTask({ id: `task-${tasks.length}`, userId: rep.id, checklist: steps('Shelves') });
    tasks.push(task);
    rep.taskIds.push(task.id);
  }
  await office.push('tasks', tasks.slice(-reps.length));
}

async function changeTask({ office, reps, tasks }: World, dice: Dice) {
  if (tasks.length === 0) return;
  const task = dice.pick(tasks.slice(-12));
  const userId = dice.chance(25) ? dice.pick(reps).id : task.userId;
  const reworded = { ...task, userId, title: 'Restock', checklist: steps('Shelves', 'Prices') };
  await (dice.chance(25) ? office.remove('tasks', [task.id]) : office.push('tasks', [reworded]));
}

/** Listed as often as each should happen. */
export const OFFICE_JOBS: ((world: World, dice: Dice) => Promise<void>)[] = [
  answerFeed,
  answerFeed,
  answerFeed,
  changeFigures,
  changePrice,
  planTasks,
  planTasks,
  changeTask,
];
