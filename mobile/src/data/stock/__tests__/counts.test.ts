import { aProduct, draftOf, inVan, issue, startDay } from '@vanround/dev/testing';

import { readDocument } from '@/data/documents/reads';
import { addUncounted } from '@/data/drafts/addToCount';
import { deleteDraftIfEmpty } from '@/data/drafts/deleteDraft';
import { listDrafts } from '@/data/drafts/listDrafts';

import { readVanStock } from '../reads';

function startWithTen() {
  return startDay({ products: [aProduct({ id: 'coffee' })], stock: inVan({ coffee: '10' }) });
}

test('any refusal rejects a count, so that it never wipes out later sales', async () => {
  const { phone } = await startWithTen();
  phone.network.answerWith('POST /documents', { status: 403, body: { code: 'no', reason: 'No' } });
  const count = await issue(phone, { type: 'stockCount', lines: { coffee: '9' } });

  await issue(phone, { type: 'receipt', lines: { coffee: '4' } });
  await phone.syncNow();

  expect(await readDocument(phone.db, count.id)).toMatchObject({ state: 'rejected' });
  expect((await readVanStock(phone.db, ['coffee'])).get('coffee')).toBe('6');
});

test('a list of products still to count is kept when the rep leaves it', async () => {
  const { phone } = await startWithTen();
  const draftId = await draftOf(phone, { type: 'stockCount' });
  await addUncounted(phone.store, draftId, 'coffee');

  await deleteDraftIfEmpty(phone.store, draftId);

  expect(await listDrafts(phone.db)).toMatchObject([{ id: draftId }]);
});
