import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize, type Transaction } from 'sequelize';

const scopes = new AsyncLocalStorage<Map<string, Transaction | null>>();

let openScopeCount = 0;

// While enabled, AsyncLocalStorage hooks every promise and I/O callback in the
// process, so it is disabled between transactions. `run` enables it again.
const runInScope = (work: () => unknown): void => {
  openScopeCount++;
  void Promise.allSettled([scopes.run(new Map(), work)]).then(() => {
    if (--openScopeCount === 0) {
      scopes.disable();
    }
  });
};

// Lets every query made inside a transaction's callback join it unasked.
Sequelize.useCLS({
  run: runInScope,
  bind: AsyncLocalStorage.bind,
  get: (key: string) => scopes.getStore()?.get(key),
  set: (key: string, value: Transaction | null) =>
    scopes.getStore()?.set(key, value),
});

const currentTransaction = (): Transaction | null =>
  scopes.getStore()?.get('transaction') ?? null;

// Not Sequelize's own `afterCommit`, which also runs when the commit fails.
const pendingEffects = new WeakMap<Transaction, (() => void)[]>();

export const inTransaction = async <Result>(
  sequelize: Sequelize,
  work: () => Promise<Result>,
): Promise<Result> => {
  if (currentTransaction()) {
    return work();
  }
  const effects: (() => void)[] = [];
  const result = await sequelize.transaction(transaction => {
    pendingEffects.set(transaction, effects);
    return work();
  });
  effects.forEach(effect => effect());
  return result;
};

export const afterCommit = (effect: () => void): void => {
  const transaction = currentTransaction();
  if (transaction) {
    pendingEffects.get(transaction)?.push(effect);
  } else {
    effect();
  }
};
