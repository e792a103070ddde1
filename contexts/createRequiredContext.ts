import { createContext, use } from 'react';

/** Returns a provider, and a hook that throws outside it. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${providerName} is missing above this component`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
