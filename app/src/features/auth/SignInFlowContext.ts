import { createContext, use } from 'react';

import type { SignInFlow } from './SignInFlow';

export const SignInFlowContext = createContext<SignInFlow | null>(null);

export function useSignInFlow(): SignInFlow {
  const flow = use(SignInFlowContext);
  if (!flow) throw new Error('useSignInFlow must be called inside SignInLayout');
  return flow;
}
