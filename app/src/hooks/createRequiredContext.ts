import { createContext, useContext } from 'react';

/** Creates a context and a hook that throws when it is used outside of a provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined)
      throw new Error(`No provider of ${name} is mounted above this component`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
