import { hasUniqueIds } from '@vanround/domain';
import { expect, test } from 'vitest';

import { mergeOfficeSteps } from '../modules/tasks/merge';

const labelled = (...labels) => labels.map((label) => ({ label }));
const stored = [
  { id: 'Shelf', label: 'Shelf', done: true },
  { id: 'Poster', label: 'Poster', done: false },
];

test('a step that moved keeps its tick', () => {
  expect(mergeOfficeSteps(labelled('Poster', 'Shelf'), stored)).toMatchObject([
    { done: false },
    { done: true },
  ]);
});

test('a reworded step keeps its id and its tick', () => {
  const [step] = mergeOfficeSteps(labelled('Top shelf', 'Poster'), stored);
  expect(step).toMatchObject({ id: 'Shelf', label: 'Top shelf', done: true });
});

test('a new step in a list of another length starts unticked', () => {
  expect(mergeOfficeSteps(labelled('Cooler'), stored)).toMatchObject([{ done: false }]);
});

test("a new step may have a reworded step's old label", () => {
  const reworded = mergeOfficeSteps(labelled('Top shelf', 'Poster'), stored);
  expect(hasUniqueIds(mergeOfficeSteps(labelled('Top shelf', 'Poster', 'Shelf'), reworded))).toBe(
    true,
  );
});
