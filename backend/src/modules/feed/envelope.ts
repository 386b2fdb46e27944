import type { FastifyRequest } from 'fastify';
import { configure } from 'safe-stable-stringify';

import { repOf } from '../../http/access';
import { deviceHeadersOf } from '../../http/deviceHeaders';
import { bodyAsSent } from '../../http/routes';
import { sha256 } from '../../secrets';
import type { Rep } from '../sessions/service';

// Keys are sorted. The depth is bounded because fields that no schema knows are hashed too.
const stringify = configure({ maximumDepth: 20 });

/** How an outbox item arrived. */
export interface Envelope {
  rep: Rep;
  sequence: number | null;
  /** The same for a repeat of the request, even after a release has added a field with a default. */
  requestHash: string;
}

export function envelopeOf(request: FastifyRequest): Envelope {
  const rep = repOf(request);
  const sent = [rep.user.id, request.params, bodyAsSent(request)];
  return { rep, sequence: deviceHeadersOf(request).sequence, requestHash: sha256(stringify(sent)) };
}
