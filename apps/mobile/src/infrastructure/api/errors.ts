import type { AxiosError } from 'axios';
import { t } from './strings';

interface Problem {
  code?: string;
  detail?: string;
  errors?: Record<string, string>;
}

/** A call that failed, with a message fit to show. `status` is 0 when no answer came. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly problem: Problem & Record<string, unknown> = {},
  ) {
    super(message);
  }

  get code() {
    return this.problem.code;
  }

  get fieldErrors() {
    return this.problem.errors ?? {};
  }
}

export function toApiError({ response, code }: AxiosError): ApiError {
  if (!response) return new ApiError(t(code === 'ETIMEDOUT' ? 'timedOut' : 'unreachable'), 0);
  const problem: ApiError['problem'] =
    typeof response.data === 'object' ? { ...response.data } : {};
  return new ApiError(problem.detail ?? t('failed'), response.status, problem);
}

export const messageOf = (failure: unknown) =>
  (failure instanceof Error && failure.message) || t('failed');
