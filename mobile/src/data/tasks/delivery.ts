import { sql } from 'drizzle-orm';

import { outbox } from '@/data/outbox/tables';

import { tasks } from './tables';

/** How far the rep's work on a task has got towards the office. */
export type Delivery = 'waiting' | 'sent' | 'failed';

export const delivery = sql<Delivery | null>`
  case (
    select max(${outbox.failed}) from ${outbox}
    where ${outbox.entity} = 'task' and ${outbox.entityId} = ${tasks.id}
  )
    when 1 then 'failed'
    when 0 then 'waiting'
    else iif(${tasks.editedHere} or ${tasks.state} <> 'open', 'sent', null)
  end
`;
