import { editSteps, stepsFrom } from '../typedSteps';

function afterAdding(count) {
  let steps = stepsFrom([]);
  for (let added = 0; added < count; added += 1) steps = editSteps(steps, { kind: 'add' });
  return steps;
}

test('a task takes 100 steps', () => {
  expect(afterAdding(100).error).toBeNull();
});

test('a 101st step is refused with the limit', () => {
  const { list, error } = afterAdding(101);

  expect([list.length, error]).toEqual([100, 'Use at most 100 steps']);
});
