import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { DEMO_LOGINS } from '../demo/logins';

const root = path.join(import.meta.dirname, '../..');
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Metro names each source by its path from the workspace root. */
const DEVELOPMENT_ONLY = /^\/(dev|e2e|mobile\/(.+\/)?__tests__|node_modules\/react-native-web)\//;

function findLeaks(platform: string): string[] {
  const folder = path.join(root, 'mobile/dist/_expo/static/js', platform);
  const mapName = readdirSync(folder).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`The ${platform} bundle has no source map. Run npm run build.`);

  const map = readFileSync(path.join(folder, mapName), 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(map));
  if (!sources.includes('/mobile/index.ts')) {
    throw new Error(
      `The ${platform} source map doesn't name /mobile/index.ts, so it can't be judged.`,
    );
  }

  const bundle = readFileSync(path.join(folder, path.basename(mapName, '.map')));
  const passwords = new Set(DEMO_LOGINS.map((login) => login.password));
  return [
    ...sources.filter((source) => DEVELOPMENT_ONLY.test(source)),
    ...[...passwords].filter((password) => bundle.includes(password)),
  ];
}

for (const platform of ['android', 'ios']) {
  const leaks = findLeaks(platform);
  if (leaks.length === 0) {
    console.log(`The ${platform} bundle holds nothing from dev/.`);
  } else {
    console.error(
      `The ${platform} bundle holds what is only for development:\n${leaks.join('\n')}`,
    );
    process.exitCode = 1;
  }
}
