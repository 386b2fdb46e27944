import { acknowledgementSchema, idField, newTaskSchema, taskChangeSchema } from '@vanround/domain';
import { z } from 'zod';

import type { Routes } from '../../http/routes';
import { envelopeOf } from '../feed/envelope';
import { addTask, changeTask } from './service';

export const taskRoutes: Routes = async (app) => {
  app.post(
    '/tasks',
    {
      schema: {
        summary: 'Send a task that the rep made',
        body: newTaskSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => addTask(envelopeOf(request), request.body),
  );

  app.patch(
    '/tasks/:id',
    {
      schema: {
        summary: "Send the rep's work on a task",
        params: z.object({ id: idField }),
        body: taskChangeSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => changeTask(envelopeOf(request), request.params.id, request.body),
  );
};
