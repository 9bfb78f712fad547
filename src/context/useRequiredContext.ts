import { use, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('useRequiredContext: context has no provider');
  return value;
}
