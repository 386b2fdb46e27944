import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';

import { publishFolder } from '../modules/export/folder';
import { exportDays, exportWaiting } from '../modules/export/service';
import { startBackend } from './support/backend';
import { aTask } from './support/builders';
import { readyToSell } from './support/selling';

const { addCompany } = await startBackend();
const JANUARY_7 = { from: '2027-01-07', to: '2027-01-07' };

async function readyToExport() {
  const added = await addCompany();
  const out = await mkdtemp(path.join(tmpdir(), 'vanround-export-'));
  onTestFinished(() => rm(out, { recursive: true }));
  return { ...(await readyToSell(added)), company: await added.open(), out };
}

async function rowsIn({ folder }, name) {
  const text = await readFile(path.join(folder, `${name}.csv`), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('a sale is written with its buyer and total', async () => {
  const { register, company, out } = await readyToExport();
  await register({ number: 'INV/1' });

  expect(await rowsIn(await exportWaiting(company, out), 'documents')).toMatchObject([
    { number: 'INV/1', userId: 'anna', buyerName: 'Corner Shop', totalGross: '40.00' },
  ]);
});

test('a line names its document', async () => {
  const { register, company, out } = await readyToExport();
  await register({ number: 'INV/1' });

  expect(await rowsIn(await exportWaiting(company, out), 'lines')).toMatchObject([
    { documentNumber: 'INV/1', productId: 'cola', qty: '4', lineNet: '40.00' },
  ]);
});

test('a cash receipt is written with what it settles', async () => {
  const { register, phone, company, out } = await readyToExport();
  const sale = await register({ number: 'INV/1' });
  const id = randomUUID();
  await phone.sendItem('/cash', {
    id,
    direction: 'in',
    amount: '15.00',
    customerId: 'c1',
    settledDocumentIds: [sale.entityId],
    createdAt: '2027-01-07T10:00:00Z',
  });

  const exported = await exportWaiting(company, out);

  expect(await rowsIn(exported, 'cash')).toMatchObject([{ id, amount: '15.00' }]);
  expect(await rowsIn(exported, 'settlements')).toMatchObject([{ cashId: id, number: 'INV/1' }]);
});

test('a task that changed twice is written once, as it ended', async () => {
  const { office, phone, company, out } = await readyToExport();
  await office.push('tasks', aTask({ checklist: [{ id: 's1', label: 'Tidy' }] }));
  await phone.changeTask('t1', { checklist: [{ id: 's1', done: true }] });
  await phone.changeTask('t1', { state: 'notDone', reason: 'Closed' });

  const exported = await exportWaiting(company, out);

  expect(await rowsIn(exported, 'tasks')).toMatchObject([{ state: 'notDone', reason: 'Closed' }]);
  expect(await rowsIn(exported, 'steps')).toMatchObject([{ label: 'Tidy', done: 'true' }]);
});

test('a task keeps the flags of its earlier changes', async () => {
  const { office, phone, company, out } = await readyToExport();
  await office.push('tasks', aTask());
  await phone.changeTask('t1', { checklist: [{ id: 'removed', done: true }] });
  await phone.changeTask('t1', { state: 'done' });

  expect(await rowsIn(await exportWaiting(company, out), 'tasks')).toMatchObject([
    { state: 'done', flags: 'stepsRemoved' },
  ]);
});

test.each(['=1+1', '+353', '-5', '@SUM(A1)', '=1+1\nand more'])(
  'the note %j stays text in a spreadsheet',
  async (note) => {
    const { register, company, out } = await readyToExport();
    await register({ note });

    expect(await rowsIn(await exportWaiting(company, out), 'documents')).toMatchObject([
      { note: `'${note}` },
    ]);
  },
);

test('what was exported is not exported again', async () => {
  const { register, company, out } = await readyToExport();
  await register();
  await exportWaiting(company, out);

  expect(await exportWaiting(company, out)).toBeNull();
});

test('a rejected document is left out', async () => {
  const { register, office, company, out } = await readyToExport();
  await office.reject(await register());

  expect(await exportWaiting(company, out)).toBeNull();
});

test('nothing is accepted when the files cannot be written', async () => {
  const { register, office, company, out } = await readyToExport();
  await register();
  const notAFolder = path.join(out, 'file');
  await writeFile(notAFolder, '');

  await expect(exportWaiting(company, notAFolder)).rejects.toThrow();

  expect(await office.feed()).toMatchObject([{ status: 'waiting' }]);
});

test('a folder that fails half-way leaves nothing behind', async () => {
  const { out } = await readyToExport();

  const publishing = publishFolder(out, 'items', async (folder) => {
    await writeFile(path.join(folder, 'documents.csv'), 'id');
    throw new Error('The disk is full');
  });

  await expect(publishing).rejects.toThrow('The disk is full');
  expect(await readdir(out)).toEqual([]);
});

test('two exports at once write a sale once', async () => {
  const { register, company, out } = await readyToExport();
  await register();

  await Promise.allSettled([exportWaiting(company, out), exportWaiting(company, out)]);

  expect(await readdir(out)).toHaveLength(1);
});

test('a range holds the documents of its days, though they were exported before', async () => {
  const { register, company, out } = await readyToExport();
  await register({ number: 'INV/1', issueDate: '2027-01-06' });
  await register({ number: 'INV/2', issueDate: '2027-01-07' });
  await exportWaiting(company, out);

  expect(await rowsIn(await exportDays(company, out, JANUARY_7), 'documents')).toMatchObject([
    { number: 'INV/2' },
  ]);
});

test('a range accepts nothing', async () => {
  const { register, office, company, out } = await readyToExport();
  await register();

  await exportDays(company, out, JANUARY_7);

  expect(await office.feed()).toMatchObject([{ status: 'waiting' }]);
});

test('the same range twice makes two folders', async () => {
  const { register, company, out } = await readyToExport();
  await register();

  await exportDays(company, out, JANUARY_7);
  await exportDays(company, out, JANUARY_7);

  expect(await readdir(out)).toHaveLength(2);
});
