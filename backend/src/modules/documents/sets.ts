import { pulledDocumentSchema } from '@vanround/domain';

import { isRecentWorkOf, type PulledSet } from '../sync/pages';
import { documents } from './tables';

export const pulledDocuments: PulledSet = {
  table: documents,
  itemSchema: pulledDocumentSchema,
  // Each comes with all its lines.
  pageSize: 250,
  isVisibleTo: (rep) => isRecentWorkOf(documents, rep),
};
