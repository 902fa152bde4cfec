import { setImmediate } from 'node:timers/promises';
import { createImmediateQueue } from '../immediateQueue';

test('flushes the items of each iteration together, in order', async () => {
  const batches = [];
  const enqueue = createImmediateQueue(items => batches.push(items));

  enqueue('a');
  enqueue('b');
  await setImmediate();
  enqueue('c');
  await setImmediate();

  expect(batches).toEqual([['a', 'b'], ['c']]);
});

test('an item enqueued during a flush is in the next batch', async () => {
  const batches = [];
  const enqueue = createImmediateQueue(items => {
    batches.push(items);
    if (items.includes('a')) {
      enqueue('b');
    }
  });

  enqueue('a');
  await setImmediate();
  await setImmediate();

  expect(batches).toEqual([['a'], ['b']]);
});
