import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const deepLinkSchema = z.object({ url: z.string() });

export interface RunningExpo {
  previewUrl: string;
  /** The address for Expo Go, once the bundler answers. */
  waitForPhoneUrl(): Promise<string>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export function startExpo(port: number, appSettings: Record<string, string>): RunningExpo {
  const expo = spawn(process.execPath, [expoCli, 'start', '--go', '--port', String(port)], {
    cwd: path.join(import.meta.dirname, '..'),
    stdio: 'inherit',
    env: {
      EXPO_NO_TELEMETRY: '1',
      // Skips the download of the desktop debugger and the online check of versions.
      EXPO_UNSTABLE_HEADLESS: '1',
      // The welcome text has the QR code, beside the addresses and the logins.
      EXPO_NO_QR_CODE: '1',
      ...process.env,
      ...appSettings,
    },
  });
  const previewUrl = `http://localhost:${port}`;
  const exited = once(expo, 'exit');

  return {
    previewUrl,
    waitForPhoneUrl: () => waitForPhoneUrl(expo, previewUrl),
    exited,
    async stop() {
      expo.kill();
      await exited;
    },
  };
}

async function waitForPhoneUrl(expo: ChildProcess, previewUrl: string): Promise<string> {
  while (expo.exitCode === null && expo.signalCode === null) {
    const reply = await fetch(`${previewUrl}/_expo/open?platform=android`).catch(() => null);
    if (reply?.ok) return deepLinkSchema.parse(await reply.json()).url;
    await sleep(250);
  }
  throw new Error('Expo stopped before it was ready. Its own message is above.');
}
