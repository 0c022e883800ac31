import {
  type Endpoint,
  errorBodySchema,
  type ErrorCode,
  pathOf,
  type ReplyOf,
  type SentTo,
} from '@nestwick/contract';
import axios, { type AxiosResponse } from 'axios';
import { debounce } from 'es-toolkit/function';
import { noteServerTime } from '@/lib/clock';
import { useOffline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { services } from '../services';
import { ApiError, isUnanswered } from './apiError';

export interface CallOptions {
  signal?: AbortSignal;
  /** In place of the current session's. */
  token?: string;
  form?: FormData;
  /** From 0 to 1, as the form goes out. */
  onProgress?: (share: number) => void;
}

// A request that makes no progress for this long is lost. An upload also waits to be converted.
const PATIENCE_MS = 12_000;
const UPLOAD_PATIENCE_MS = 60_000;

/** Rejects with an ApiError, unless `signal` aborted it. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: SentTo<E>,
  options: CallOptions = {},
): Promise<ReplyOf<E>> {
  const token = options.token ?? useSession.getState().token;
  const response = await exchange(endpoint, input, token, options);
  const failure = failureIn(response, endpoint);
  useOffline.setState(isUnanswered(failure), true);
  if (!failure) {
    noteServerTime(response?.headers.date);
    return response?.data as ReplyOf<E>;
  }

  if (failure.status === 401 && token && token === useSession.getState().token)
    useSession.setState({ expired: true });
  throw failure;
}

async function exchange(
  endpoint: Endpoint,
  { params = {}, query, body }: { params?: unknown; query?: unknown; body?: unknown },
  token: string | null,
  { signal, form, onProgress }: CallOptions,
): Promise<AxiosResponse<unknown> | null> {
  const request = new AbortController();
  const abort = () => request.abort();
  const abortOnceStalled = debounce(abort, form ? UPLOAD_PATIENCE_MS : PATIENCE_MS, {
    signal: request.signal,
  });
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  abortOnceStalled();
  try {
    return await axios({
      method: endpoint.method,
      baseURL: services().apiUrl,
      url: pathOf(endpoint, params),
      params: query,
      data: form ?? body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // React Native adds the boundary, but only to this type.
        ...(form && { 'Content-Type': 'multipart/form-data' }),
      },
      signal: request.signal,
      validateStatus: null,
      onDownloadProgress: () => abortOnceStalled(),
      onUploadProgress:
        form &&
        (({ progress = 0 }) => {
          abortOnceStalled();
          onProgress?.(progress);
        }),
    });
  } catch (error) {
    if (signal?.aborted) throw error;
    return null;
  } finally {
    abortOnceStalled.cancel();
    signal?.removeEventListener('abort', abort);
  }
}

// A Wi-Fi sign-in page or a proxy can give any status, so only a reply in our own form counts.
function failureIn(response: AxiosResponse<unknown> | null, endpoint: Endpoint): ApiError | null {
  const { status = 0, data, headers } = response ?? {};
  const succeeded = endpoint.response
    ? status >= 200 && status < 300 && typeof data === 'object'
    : status === 204;
  if (succeeded) return null;

  const refusal = errorBodySchema.safeParse(data).data?.error;
  if (!refusal)
    return new ApiError({
      status,
      code: 'unanswered',
      message: 'Can’t reach Nestwick. Check your connection and try again.',
    });
  return new ApiError({
    ...refusal,
    status,
    code: refusal.code as ErrorCode,
    retryAfterSeconds: Number(headers?.['retry-after']) || undefined,
  });
}
