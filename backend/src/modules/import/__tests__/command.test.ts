import { describe, expect, inject, onTestFinished, test, vi } from 'vitest';

import { startBackend } from '../../../__tests__/support/backend';
import { readyToSell } from '../../../__tests__/support/selling';
import { listen } from '../../../__tests__/support/sockets';
import { importCommand } from '../../../cli/import';
import { csvFile } from './importing';

const { addCompany, url } = await startBackend();

/** Returns what the command printed. */
async function runImport({ code }, set, lines, ...options) {
  vi.stubEnv('DATABASE_URL', inject('databaseUrl'));
  const printed = [];
  for (const stream of ['log', 'error']) {
    vi.spyOn(console, stream).mockImplementation((line) => printed.push(line));
  }
  onTestFinished(() => void vi.restoreAllMocks().unstubAllEnvs());

  await importCommand().parseAsync([set, await csvFile(lines), '--company', code, ...options], {
    from: 'user',
  });
  return printed.join('\n');
}

test('phones hear of an import at once', async () => {
  const company = await addCompany();
  const { sets } = await listen(url, (await company.signIn()).token);

  await runImport(company, 'customers', ['id,name', 'deli,Deli']);

  await expect.poll(() => sets).toEqual(['customers']);
});

test('a dry run names what would be added and changed', async () => {
  const company = await addCompany();
  await company.office.push('customers', { id: 'deli', name: 'Deli' });

  const lines = ['id,name', 'deli,Quay Deli', 'inn,Inn'];
  const printed = await runImport(company, 'customers', lines, '--dry-run');

  expect(printed).toContain('Would add: inn\n  Would change: deli');
});

test('a dry run writes nothing', async () => {
  const company = await addCompany();

  await runImport(company, 'customers', ['id,name', 'inn,Inn'], '--dry-run');

  expect((await (await company.signIn()).pull('customers')).items).toEqual([]);
});

test('a bad row makes the command fail', async () => {
  const importing = runImport(await addCompany(), 'customers', ['id,name', 'deli,']);

  await expect(importing).rejects.toThrow('Nothing was imported');
});

test('a long file shows its progress', async () => {
  const rows = Array.from({ length: 10_001 }, (_, id) => `${id},Crate`);

  const printed = await runImport(await addCompany(), 'packagings', ['id,name', ...rows]);

  expect(printed).toContain('Read 10,000 of 10,001 rows');
});

describe('once a rep has sent a sale', () => {
  const stockOf = (qty) => ['productId,warehouseId,qty', `cola,van-anna,${qty}`];

  async function sellFromTen() {
    const company = await addCompany();
    const { register, stock } = await readyToSell(company);
    const sale = await register();
    await company.office.accept(sale);
    return { company, sale, stock, left: await stock() };
  }

  test.each([
    ['stock', stockOf(10)],
    ['customers', ['id,name,balance', 'inn,Inn,5']],
  ])('a file of %s with figures must say which export it includes', async (set, lines) => {
    const { company, sale } = await sellFromTen();

    await expect(runImport(company, set, lines)).rejects.toThrow(`${sale.id}: the export of`);
  });

  test('a file without figures need not', async () => {
    const { company } = await sellFromTen();

    expect(await runImport(company, 'customers', ['id,name', 'inn,Inn'])).toContain('1 added');
  });

  test('stock from before the sale does not undo it', async () => {
    const { company, stock, left } = await sellFromTen();

    await runImport(company, 'stock', stockOf(10), '--includes-through', '0');

    expect(await stock()).toBe(left);
  });

  test('stock from after the sale does not count it twice', async () => {
    const { company, sale, stock, left } = await sellFromTen();

    await runImport(company, 'stock', stockOf(left), '--includes-through', String(sale.id));

    expect(await stock()).toBe(left);
  });
});
