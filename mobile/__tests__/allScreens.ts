import { readdirSync } from 'node:fs';
import path from 'node:path';

// Icons are a quarter of what is drawn, and no test looks at them. The iOS run draws the real ones.
jest.mock('@/components/Icon', () => ({ Icon: () => null }));

// Jest loads React Native and the app afresh for each file. Through this one, it does so once.
for (const folder of [__dirname, path.join(__dirname, '../src')]) {
  const files = readdirSync(folder, { recursive: true }).filter((file) =>
    file.endsWith('.test.tsx'),
  );
  for (const file of files.sort())
    describe(file, () => void jest.requireActual(path.join(folder, file)));
}
