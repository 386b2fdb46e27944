import type { Credentials, ErpTask } from '@vanround/domain';

import type { Office } from '../erp/office';
import {
  aCustomer,
  aPackaging,
  aProduct,
  aPromotion,
  openCompany,
  signedInPhone,
  type TestPhone,
} from '../testing';
import type { Paper } from './papers';
import { add, figure, type Tally } from './tally';

export const CUSTOMERS = ['larder', 'bakery', 'hotel', 'kiosk'];
export const GOODS = ['coffee', 'tea', 'juice', 'crisps', 'cheese'];
export const WEIGHED = 'cheese';
export const PACKAGING = ['crate', 'keg'];
export const DEPOT = 'depot';

export interface Rep {
  id: string;
  vanId: string;
  login: Credentials;
  phone: TestPhone;
  /** What they have finished, in order. */
  papers: Paper[];
  /** The office's tasks that they haven't begun. */
  taskIds: string[];
}

export interface World {
  apiUrl: string;
  office: Office;
  reps: Rep[];
  tasks: ErpTask[];
  /** The office's books, which include the feed up to `answeredThrough`. */
  books: Tally;
  answeredThrough: number;
  /** Each lets through a request that the phone has long given up on. */
  stragglers: (() => void)[];
  /** How often an app was opened or signed in to again. */
  recoveries: number;
}

export async function openWorld(): Promise<World> {
  const vans = ['van-1', 'van-2', 'van-3'];
  const { apiUrl, office, addRep } = await openCompany({
    warehouses: [DEPOT, ...vans].map((id) => ({ id, name: id })),
    packagings: PACKAGING.map((id) => aPackaging({ id })),
    customers: CUSTOMERS.map((id) => aCustomer({ id, creditLimit: '500.00' })),
    products: GOODS.map((id) => aProduct({ id, weighted: id === WEIGHED })),
    promotions: [
      aPromotion({
        requiredItems: [{ productId: 'crisps', qty: '3' }],
        rewardType: 'freeItem',
        rewardValue: '1',
        validTo: '2099-01-01',
      }),
    ],
  });
  const world: World = {
    apiUrl,
    office,
    reps: [],
    tasks: [],
    books: new Map(),
    answeredThrough: 0,
    stragglers: [],
    recoveries: 0,
  };

  for (const vanId of vans) {
    const id = vanId.replace('van', 'rep');
    const login = await addRep({ id, warehouseId: vanId });
    const phone = await signedInPhone({ apiUrl, rep: login }, { live: vanId === vans[0] });
    world.reps.push({ id, vanId, login, phone, papers: [], taskIds: [] });
    add(world.books, `cash ${id}`, 100);
    for (const item of [...GOODS, ...PACKAGING]) add(world.books, `stock ${vanId} ${item}`, 30);
  }
  await pushBooks(world);
  await Promise.all(world.reps.map(({ phone }) => phone.syncNow()));
  return world;
}

export async function pushBooks(
  { office, reps, books }: World,
  scope?: { includesThrough: number },
) {
  const stock = reps.flatMap(({ vanId }) =>
    [...GOODS, ...PACKAGING].map((productId) => ({
      productId,
      warehouseId: vanId,
      qty: String(figure(books, `stock ${vanId} ${productId}`)),
    })),
  );
  const customers = CUSTOMERS.map((id) =>
    aCustomer({
      id,
      balance: figure(books, `balance ${id}`).toFixed(2),
      packagingBalance: Object.fromEntries(
        PACKAGING.map((kind) => [kind, figure(books, `held ${id} ${kind}`)]),
      ),
    }),
  );
  // A rejected sale can leave a rep's cash below zero, which isn't a float that an ERP can set.
  const users = reps
    .filter(({ id }) => figure(books, `cash ${id}`) >= 0)
    .map(({ id, vanId }) => ({
      id,
      username: id,
      warehouseId: vanId,
      cashOnHand: figure(books, `cash ${id}`).toFixed(2),
    }));

  await office.push('stock', stock, scope);
  await office.push('customers', customers, scope);
  await office.push('users', users, scope);
}
