import { apiErrorSchema } from '@datacairn/core/api';
import { AxiosError, create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { parseJson } from '@/src/storage/json';
import { setOnline } from '@/src/stores/connection.store';
import { expireSession, useSessionStore } from '@/src/stores/session.store';
import { Failure } from './failure';

export const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;
const API_PREFIX = '/api';

export interface ApiRequest extends AxiosRequestConfig {
  /** The signed-in learner's unless given; null sends none. */
  token?: string | null;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (loadedBytes: number) => void;
}

const client = create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/** `apiUrl` ends in /api. */
export function setApiUrl(apiUrl: string): void {
  client.defaults.baseURL = apiUrl;
}

function unreachable(): Failure {
  setOnline(false);
  return new Failure('unreachable');
}

function transportFailure(error: unknown): Failure {
  const code = error instanceof AxiosError ? error.code : undefined;
  if (code === AxiosError.ERR_CANCELED) return new Failure('cancelled');
  return code === AxiosError.ETIMEDOUT ? new Failure('timeout') : unreachable();
}

function refusal({ data, config }: AxiosResponse<unknown>): Failure {
  const reply =
    config.responseType === 'arraybuffer'
      ? parseJson(new TextDecoder().decode(data as ArrayBuffer), apiErrorSchema)
      : apiErrorSchema.safeParse(data).data;
  return reply ? new Failure(reply.code, reply) : unreachable();
}

async function exchange<T>({
  token = useSessionStore.getState().session?.token,
  ...config
}: ApiRequest): Promise<AxiosResponse<T>> {
  const response = await client
    .request<T>({ ...config, headers: token ? { Authorization: `Bearer ${token}` } : {} })
    .catch((error: unknown) => {
      throw transportFailure(error);
    });
  if (String(response.headers['content-type']).includes('text/html')) throw unreachable();
  if (response.status < 300) return response;
  const failure = refusal(response);
  if (failure.code === 'unauthorised' && token) expireSession(token);
  throw failure;
}

/** Calls the API and checks its reply. Rejects with a `Failure`. */
export async function request<T>(config: ApiRequest, schema: z.ZodType<T>): Promise<T> {
  const { data } = await exchange<unknown>(config);
  const reply = schema.safeParse(data);
  if (!reply.success) throw typeof data === 'object' ? new Failure('bad_reply') : unreachable();
  setOnline(true);
  return reply.data;
}

/** Calls a route that answers 204. */
export async function send(config: ApiRequest): Promise<void> {
  const { status } = await exchange(config);
  if (status !== NO_CONTENT) throw unreachable();
  setOnline(true);
}

/**
 * Fetches a path under /api from the server, and any other from the web app's own origin. It may
 * take any time, and times out only when nothing arrives.
 */
export async function download(
  path: string,
  { signal, onProgress }: DownloadOptions = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stall = setTimeout(abort, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  const target = path.startsWith(`${API_PREFIX}/`)
    ? { url: path.slice(API_PREFIX.length) }
    : { url: path, baseURL: '', token: null };
  try {
    const { data } = await exchange<ArrayBuffer>({
      ...target,
      responseType: 'arraybuffer',
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: ({ loaded }) => {
        clearTimeout(stall);
        stall = setTimeout(abort, REQUEST_TIMEOUT_MS);
        onProgress?.(loaded);
      },
    });
    return new Uint8Array(data);
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? new Failure('timeout') : error;
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener('abort', abort);
  }
}
