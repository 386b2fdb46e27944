import { acknowledgementSchema, idField, newTaskSchema, taskChangeSchema } from '@vanround/domain';
import { z } from 'zod';

import type { Routes } from '../../http/routes';
import { envelopeOf } from '../feed/envelope';
import { createIntake, oneByOne } from '../feed/intake';
import { bookNewTask, bookTaskChange } from './service';

export const taskRoutes: Routes = async (app) => {
  const takeNewTask = createIntake('task', oneByOne(bookNewTask));
  const takeChange = createIntake('task', oneByOne(bookTaskChange));

  app.post(
    '/tasks',
    {
      schema: {
        summary: 'Send a task that the rep made',
        body: newTaskSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => takeNewTask({ ...envelopeOf(request), id: request.body.id, item: request.body }),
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
    (request) =>
      takeChange({
        ...envelopeOf(request),
        id: request.body.changeId,
        item: { taskId: request.params.id, change: request.body },
      }),
  );
};
