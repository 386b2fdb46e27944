import { createHash } from 'node:crypto';

import { DEVICE_HEADER, deviceReplySchema, SEQUENCE_HEADER } from '@vanround/domain';

import { signIn } from '../../erp/signIn';
import type { DemoRep } from '../companies';

/** The same name gives the same uuid on every start. */
export function uuidFor(name: string): string {
  const digest = createHash('md5').update(name).digest('hex');
  return digest.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Only a rep can report work, so the demo's past is sent as if from a phone they had before. */
export async function signInEarlierPhone(apiUrl: string, rep: DemoRep, lastSequence: number) {
  const call = await signIn(apiUrl, rep.login);
  const deviceId = uuidFor(`phone of ${rep.id}`);
  const { seriesCode } = deviceReplySchema.parse(await call('PUT', `/devices/${deviceId}`));
  let sequence = lastSequence;

  return {
    seriesCode,
    async send(method: string, path: string, body: unknown) {
      sequence += 1;
      await call(method, path, body, {
        [DEVICE_HEADER]: deviceId,
        [SEQUENCE_HEADER]: String(sequence),
      });
    },
    signOut: () => call('POST', '/auth/logout'),
  };
}
