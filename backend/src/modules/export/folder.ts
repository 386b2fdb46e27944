import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/**
 * Makes a new folder in `parent` that appears whole and flushed to the disk, or not at all. If the
 * name is taken, it gets a number. Returns its path.
 */
export async function publishFolder(
  parent: string,
  name: string,
  fill: (folder: string) => Promise<void>,
): Promise<string> {
  const unfinished = path.resolve(parent, `.unfinished-${randomUUID()}`);
  await mkdir(unfinished, { recursive: true });
  try {
    await fill(unfinished);
    for (const file of await readdir(unfinished)) await flush(path.join(unfinished, file), 'r+');
    await flushFolder(unfinished);

    const finished = path.resolve(parent, await freeName(parent, name));
    await rename(unfinished, finished);
    await flushFolder(parent);
    return finished;
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
}

async function freeName(parent: string, wanted: string): Promise<string> {
  const taken = new Set(await readdir(parent));
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = `${wanted}_${copy}`;
  return name;
}

async function flush(target: string, mode: 'r' | 'r+'): Promise<void> {
  const handle = await open(target, mode);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Windows has no way to flush a folder. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform !== 'win32') await flush(folder, 'r');
}
