import { type Context, createContext, useContext } from 'react';

/** A context with no sensible default, and the hook that reads it. */
export const requiredContext = <Value>(
  name: string,
): [Context<Value | null>, () => Value] => {
  const context = createContext<Value | null>(null);
  const useValue = (): Value => {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} was read outside its provider.`);
    }
    return value;
  };
  return [context, useValue];
};
