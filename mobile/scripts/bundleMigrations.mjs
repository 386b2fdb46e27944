// A phone has no folder to read migrations from, so drizzle-kit's SQL files ship as one JSON list.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const folder = path.join(import.meta.dirname, '../src/db/migrations');

const scripts = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(path.join(folder, name), 'utf8'));

writeFileSync(path.join(folder, 'bundle.json'), `${JSON.stringify(scripts, null, 2)}\n`);
