import { createBatcher } from '../services/batcher';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let batcher, startedBatches;
beforeEach(() => {
  batcher = createBatcher();
  startedBatches = [];
});

const addItem = (item, key = 'key') =>
  batcher.add(
    key,
    item,
    items =>
      new Promise((resolve, reject) =>
        startedBatches.push({ items: [...items], resolve, reject }),
      ),
  );

const getStartedItems = async () => {
  await flushPromises();
  return startedBatches.map(({ items }) => items);
};

it('runs the items added during a batch as the next batch', async () => {
  addItem('a');
  await flushPromises();
  addItem('b');
  await flushPromises();
  addItem('c');
  expect(await getStartedItems()).toEqual([['a']]);

  startedBatches[0].resolve();
  expect(await getStartedItems()).toEqual([['a'], ['b', 'c']]);
});

it('runs batches with different keys concurrently', async () => {
  addItem('a', 'first');
  addItem('b', 'second');

  expect(await getStartedItems()).toEqual([['a'], ['b']]);
});

it('starts the next batch when the previous one hangs', async () => {
  addItem('a');
  await flushPromises();
  addItem('b');
  await jest.runAllTimersAsync();

  expect(await getStartedItems()).toEqual([['a'], ['b']]);
});

it('rejects only the callers of a failed batch', async () => {
  const failed = addItem('a');
  await flushPromises();
  const next = addItem('b');

  startedBatches[0].reject(new Error('write failed'));
  await expect(failed).rejects.toThrow('write failed');
  await flushPromises();
  startedBatches[1].resolve('written');
  await expect(next).resolves.toBe('written');
});
