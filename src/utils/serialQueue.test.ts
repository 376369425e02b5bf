import {createSerialQueue} from './serialQueue';

test('starts a task only after the previous one has settled', async () => {
  const enqueue = createSerialQueue();
  const events: string[] = [];

  enqueue(async () => {
    await Promise.resolve();
    events.push('first finished');
  });
  await enqueue(async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('runs the next task after one has rejected', async () => {
  const enqueue = createSerialQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('Task failed'))),
    enqueue(async () => 2),
  ]);

  expect(results).toMatchObject([{status: 'rejected'}, {value: 2}]);
});
