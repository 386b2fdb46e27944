import { text } from 'node:stream/consumers';

import askHidden from '@inquirer/password';

/** From a prompt or a pipe. An argument would show in the shell's history and the process list. */
export async function readSecret(name: string): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/[\r\n]+$/, '');

  const secret = await askHidden({ message: `${name}:`, mask: true });
  if (secret !== (await askHidden({ message: 'And again:', mask: true }))) {
    throw new Error('The two were not the same, so nothing was changed.');
  }
  return secret;
}
