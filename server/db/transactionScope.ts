import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize, type Transaction } from 'sequelize';

const scopes = new AsyncLocalStorage<Map<string, Transaction | null>>();

// Lets every query made inside a transaction's callback join it unasked.
Sequelize.useCLS({
  run: (work: () => void) => scopes.run(new Map(), work),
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
