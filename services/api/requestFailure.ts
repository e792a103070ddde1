import { AxiosError, isAxiosError } from 'axios';

import type { LocalErrorCode } from '../../domain/errorMessages';
import type { ErrorBody } from '../../types/api.generated';

export interface RequestFailure extends Omit<ErrorBody, 'code'> {
  code: ErrorBody['code'] | LocalErrorCode;
  /** Null when no response arrived. */
  status: number | null;
}

const LOCAL_CODES: Partial<Record<string, LocalErrorCode>> = {
  [AxiosError.ERR_CANCELED]: 'ABORTED',
  [AxiosError.ETIMEDOUT]: 'TIMEOUT',
};

/** Rethrows `error` when it does not come from an HTTP request. */
export function toRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) throw error;
  const { response, message } = error;
  if (!response) return { code: LOCAL_CODES[error.code ?? ''] ?? 'NO_CONNECTION', message, status: null };

  const { data, status } = response;
  if (data?.code) return { message, ...data, code: data.code, status };
  // The response comes from a proxy or a captive portal.
  return { code: status === 413 ? 'PAYLOAD_TOO_LARGE' : 'UNEXPECTED_RESPONSE', message, status };
}
