import which from 'which';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  for (const name of names) {
    const found = which.sync(name, { nothrow: true });
    if (found) return found;
  }
  throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to it.');
}
