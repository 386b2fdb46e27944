import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import manifest from '../../package.json';

export function serveDocs(app: FastifyInstance): void {
  app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Vanround API',
        version: manifest.version,
        description: 'Decimals are strings, such as "12.50". An error is `{code, reason}`.',
      },
      tags: [
        { name: 'ERP', description: "Push the company's data, and take the reps' work." },
        { name: 'Phone', description: 'What the app calls.' },
        { name: 'Operations', description: 'For load balancers and monitors.' },
      ],
      components: {
        securitySchemes: {
          ERP: { type: 'http', scheme: 'bearer', description: "The company's ERP key" },
          Phone: { type: 'http', scheme: 'bearer', description: 'The token from /auth/login' },
        },
      },
    },
  });
  app.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Vanround API' } });
}
