import { serverInfo, useProfile } from '@/infrastructure/store';

export type AiAccess = 'allowed' | 'unasked' | 'revoked' | 'notSetUp';

export const useAiInfo = () => serverInfo.useValue()?.ai;

export function useAiAccess(): AiAccess {
  const profile = useProfile();
  if (useAiInfo()?.mode === 'off') return 'notSetUp';
  if (profile?.aiConsentAt) return 'allowed';
  return profile?.aiConsentRevoked ? 'revoked' : 'unasked';
}
