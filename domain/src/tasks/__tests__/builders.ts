export const TODAY = '2027-01-07';

export function aStep(label, fields = {}) {
  return { id: label, label, required: false, done: false, doneAt: null, ...fields };
}

export function aTask(fields = {}) {
  return {
    id: 'task',
    userId: 'rep',
    customerId: null,
    planId: null,
    position: null,
    title: 'Check chiller',
    instructions: '',
    dueDate: TODAY,
    checklist: [],
    state: 'open',
    reason: null,
    reasonDetails: null,
    notes: '',
    finishedAt: null,
    followUpOf: null,
    ...fields,
  };
}
