import { isDatabaseUnavailable } from '../../db/errors';
import type { Company, Write } from './company';

const MAX_GROUP_SIZE = 200;

interface Group<Item> {
  items: Item[];
  committed: Promise<void>;
}

/**
 * Lets items that wait for the same company's turn share one write. A company's writes run one at
 * a time, so when a whole depot sends at once, a transaction for each item would set the pace.
 */
export function shareWrites<Item>(work: (write: Write, items: Item[]) => Promise<void>) {
  const waiting = new Map<number, Group<Item>>();

  function openGroup(company: Company): Group<Item> {
    const items: Item[] = [];
    function close() {
      if (waiting.get(company.companyId)?.items === items) waiting.delete(company.companyId);
    }
    const committed = company.write((write) => {
      close();
      return work(write, items);
    });
    const group = { items, committed: committed.finally(close) };
    waiting.set(company.companyId, group);
    return group;
  }

  return async (company: Company, item: Item): Promise<void> => {
    const open = waiting.get(company.companyId);
    const group = open && open.items.length < MAX_GROUP_SIZE ? open : openGroup(company);
    group.items.push(item);
    try {
      await group.committed;
    } catch (error) {
      if (group.items.length === 1 || isDatabaseUnavailable(error)) throw error;
      // The fault may lie with another item, so each is tried by itself.
      await company.write((write) => work(write, [item]));
    }
  };
}
