import { create, isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';
import { isSafeAddress, serverAddress } from '../config';
import { ApiError, toApiError } from './errors';
import { refreshTokens } from './generated';
import { client } from './generated/client.gen';
import { currentSession, keepSession, setOffline, storedSession, useSession } from './session';
import { t } from './strings';

const TIMEOUT_MS = 10_000;
const SIGN_IN_ROUTE = /\/auth\/(signin|magic-link|verify|refresh)$/;

export const apiUrl = (path: string) => `${serverAddress()}/api${path}`;

const http = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

async function renew(): Promise<string> {
  const session = currentSession();
  // Another browser tab may have rotated the token, or signed in as someone else.
  const stored = await storedSession();
  if (!session?.tokens) throw new ApiError(t('expired'), 401);
  const expired = { ...session, tokens: null };
  if (stored?.accountId !== session.accountId || !stored.tokens) {
    useSession.setState({ session: expired });
    throw new ApiError(t('expired'), 401);
  }
  try {
    const { data: tokens } = await refreshTokens({
      body: { refreshToken: stored.tokens.refreshToken },
    });
    if (currentSession() === session) await keepSession({ ...session, tokens });
    return tokens.accessToken;
  } catch (failure) {
    // Only a refusal ends a sign-in; a network failure never does.
    if (!(failure instanceof ApiError) || failure.status !== 401) throw failure;
    if (currentSession() === session) await keepSession(expired);
    throw new ApiError(t('expired'), 401);
  }
}

let renewal: Promise<string> | null = null;

/** A new access token in place of one that got a 401. Concurrent callers share one refresh. */
export async function renewAccessToken(refused: string | undefined) {
  const current = accessToken();
  if (current && current !== refused) return current;
  return (renewal ??= renew().finally(() => (renewal = null)));
}

export const accessToken = () => currentSession()?.tokens?.accessToken;

type Request = InternalAxiosRequestConfig & { sentToken?: string; renewed?: boolean };

http.interceptors.request.use((request: Request) => {
  if (!isSafeAddress(serverAddress())) throw new ApiError(t('insecure'), 400);
  request.baseURL = apiUrl('');
  if (!request.headers.has('Authorization') && !SIGN_IN_ROUTE.test(request.url ?? '')) {
    request.sentToken = accessToken();
    if (request.sentToken) request.headers.setAuthorization(`Bearer ${request.sentToken}`);
  }
  return request;
});

http.interceptors.response.use(undefined, async (failure: unknown) => {
  if (!isAxiosError(failure) || isCancel(failure)) throw failure;
  const request = failure.config as Request;
  if (!failure.response) setOffline(true);
  if (failure.response?.status !== 401 || !request.sentToken || request.renewed)
    throw toApiError(failure);
  await renewAccessToken(request.sentToken);
  request.headers.delete('Authorization');
  return http({ ...request, renewed: true } as Request);
});

client.setConfig({ axios: http, baseURL: '' });
