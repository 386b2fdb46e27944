import { DEVICE_HEADER, idField, SEQUENCE_HEADER } from '@vanround/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { parseOrRefuse } from '../refusals';

const deviceHeadersSchema = z.object({
  [DEVICE_HEADER]: idField.optional(),
  [SEQUENCE_HEADER]: z.coerce.number().pipe(z.int32().min(0)).optional(),
});

export function deviceHeadersOf(request: FastifyRequest) {
  const headers = parseOrRefuse(deviceHeadersSchema, request.headers);
  return { deviceId: headers[DEVICE_HEADER] ?? null, sequence: headers[SEQUENCE_HEADER] ?? null };
}
