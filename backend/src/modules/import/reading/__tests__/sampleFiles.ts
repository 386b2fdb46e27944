import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { describeProblem } from '../problems';
import { readRecords } from '../readRecords';

export const FIELDS = {
  id: { kind: 'id', required: true, unique: true },
  name: { kind: 'text' },
  netPrice: { kind: 'number' },
  vatRate: { kind: 'percent' },
  validTo: { kind: 'date' },
};

export function fileWith(content, name = 'sample.csv') {
  const folder = mkdtempSync(join(tmpdir(), 'vanround-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

export async function read(content, { name, map, ...options } = {}) {
  const mapPath = map && fileWith(JSON.stringify(map), 'map.json');
  const file = await readRecords(fileWith(content, name), FIELDS, { mapPath, ...options });
  return {
    ...file,
    values: file.records.map((record) => record.values),
    messages: file.problems.map(describeProblem),
  };
}
