/**
 * Returns a function that enqueues an item. `flush` receives the items of one
 * event loop iteration together, after that iteration's I/O.
 */
export const createImmediateQueue = <Item>(
  flush: (items: Item[]) => void,
): ((item: Item) => void) => {
  const queue: Item[] = [];
  return item => {
    if (queue.length === 0) {
      setImmediate(() => flush(queue.splice(0)));
    }
    queue.push(item);
  };
};
