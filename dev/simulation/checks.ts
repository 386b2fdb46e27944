import {
  accountSchema,
  customerSchema,
  groupBy,
  stockLevelSchema,
  syncPageSchema,
  type Customer,
  type FeedItem,
} from '@vanround/domain';

import { readCashOnHand } from '@/data/account/reads';
import { readCustomer } from '@/data/customers/reads';
import { readOutbox } from '@/data/outbox/reads';
import { readVanStock } from '@/data/stock/reads';

import { signIn } from '../erp/signIn';
import { findPaper, type Paper } from './papers';
import { notesOn } from './repWork';
import { add, figure, type Tally } from './tally';
import { CUSTOMERS, GOODS, PACKAGING, type Rep, type World } from './world';

interface Figures {
  cash: string;
  stock: Map<string, string>;
  customers: Pick<Customer, 'id' | 'balance' | 'packagingBalance'>[];
}

/** Each broken promise, as a sentence. */
export async function findViolations(world: World, feed: FeedItem[]): Promise<string[]> {
  const violations = [
    ...checkNumbers(world.reps.flatMap((rep) => rep.papers)),
    ...checkTasks(feed),
  ];
  for (const rep of world.reps) {
    const unsent = await readOutbox(rep.phone.db);
    violations.push(
      ...unsent.map((item) => `${rep.id} could not send ${item.title}: ${item.lastError}`),
      ...checkOrder(rep, feed),
      ...checkFigures(world.books, rep, `${rep.id}'s phone`, await figuresOnPhone(rep)),
      ...checkFigures(world.books, rep, 'the server', await figuresOnServer(world, rep)),
    );
  }
  return [...new Set(violations)];
}

/** The backend answers 422 to a copy that relies on a count which the office has since rejected. */
function wasTurnedAway(phone: Rep['phone'], paper: Paper, feed: FeedItem[]): boolean {
  const reliesOnCount = paper.kind === 'document' && paper.alreadyCounted.length > 0;
  if (!reliesOnCount || feed.some(({ entityId }) => entityId === paper.id)) return false;
  const onPhone = findPaper(phone, paper);
  return onPhone?.kind === 'document' && onPhone.state === 'rejected';
}

function checkOrder({ id, phone, papers }: Rep, feed: FeedItem[]): string[] {
  const done = papers
    .filter((paper) => !wasTurnedAway(phone, paper, feed))
    .map((paper) => `${paper.kind} ${paper.id}`);
  const arrived = feed
    .filter((item) => item.userId === id && item.body.state !== 'open')
    .map((item) => `${item.kind} ${item.entityId}`);

  const place = [...done, undefined].findIndex((work, index) => work !== arrived[index]);
  if (place < 0) return [];
  return [
    `Item ${place + 1} of ${id} is ${done[place] ?? 'nothing'}, but the feed has ${arrived[place] ?? 'nothing'}`,
  ];
}

function checkNumbers(papers: Paper[]): string[] {
  const numbers = papers.flatMap((paper) => ('number' in paper ? paper.number : []));
  const series = groupBy(numbers, (number) => number.replace(/\d+$/, ''));

  return [...series.values()].flatMap((issued) => {
    const wrong = issued.find((number, index) => Number(number.split('/').at(-1)) !== index + 1);
    return wrong ? `${wrong} is a repeat, or follows a gap` : [];
  });
}

function checkTasks(feed: FeedItem[]): string[] {
  const items = feed.filter(({ kind }) => kind === 'task');
  const changes = groupBy(items, ({ entityId, body }) => `${entityId} ${body.changeId}`);
  const repeated = [...changes].filter(([, copies]) => copies.length > 1);
  const withoutNotes = items.filter(
    ({ entityId, body }) => body.state !== 'open' && body.notes !== notesOn(entityId),
  );
  return [
    ...repeated.map(([change]) => `The change ${change} is in the feed twice`),
    ...withoutNotes.map(({ entityId }) => `Task ${entityId} arrived without its notes`),
  ];
}

function checkFigures(
  books: Tally,
  rep: Rep,
  place: string,
  { cash, stock, customers }: Figures,
): string[] {
  const shown: Tally = new Map();
  add(shown, `cash ${rep.id}`, cash);
  for (const id of [...GOODS, ...PACKAGING])
    add(shown, `stock ${rep.vanId} ${id}`, stock.get(id) ?? 0);
  for (const id of CUSTOMERS) {
    const customer = customers.find((listed) => listed.id === id);
    add(shown, `balance ${id}`, customer?.balance ?? NaN);
    for (const kind of PACKAGING)
      add(shown, `held ${id} ${kind}`, customer?.packagingBalance[kind] ?? 0);
  }

  return [...shown.keys()]
    .filter((name) => figure(shown, name) !== figure(books, name))
    .map(
      (name) =>
        `"${name}" is ${figure(shown, name)} on ${place}, and should be ${figure(books, name)}`,
    );
}

async function figuresOnPhone({ phone: { db } }: Rep): Promise<Figures> {
  const customers = await Promise.all(CUSTOMERS.map((id) => readCustomer(db, id)));
  return {
    cash: await readCashOnHand(db),
    stock: await readVanStock(db, [...GOODS, ...PACKAGING]),
    customers: customers.filter((customer) => customer !== null),
  };
}

async function figuresOnServer({ apiUrl }: World, { login, vanId }: Rep): Promise<Figures> {
  const call = await signIn(apiUrl, login);
  const levels = stockLevelSchema.array().parse(await call('GET', `/stock?warehouseId=${vanId}`));
  return {
    cash: accountSchema.parse(await call('GET', '/account')).cashOnHand,
    stock: new Map(levels.map((level) => [level.productId, level.qty])),
    customers: syncPageSchema(customerSchema).parse(await call('GET', '/sync/customers')).items,
  };
}
