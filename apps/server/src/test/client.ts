import type { OutgoingHttpHeaders } from 'node:http';
import type { ApiErrorBody, ErrorCode } from '@datacairn/core/api';
import type { InjectOptions } from 'fastify';
import type { Api } from '../api/routing';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Reply<Body> {
  status: number;
  /** The error's code, for a refusal. */
  code: ErrorCode | undefined;
  body: Body;
  bytes: Buffer;
  headers: OutgoingHttpHeaders;
}

/** Calls the API as one device would. */
export class Client {
  constructor(
    private readonly app: Api,
    readonly token?: string,
  ) {}

  get<Body = ApiErrorBody>(path: string): Promise<Reply<Body>> {
    return this.call('GET', path);
  }

  post<Body = ApiErrorBody>(path: string, payload?: object): Promise<Reply<Body>> {
    return this.call('POST', path, { payload });
  }

  put<Body = ApiErrorBody>(path: string, payload: object): Promise<Reply<Body>> {
    return this.call('PUT', path, { payload });
  }

  async call<Body = ApiErrorBody>(
    method: Method,
    path: string,
    options: InjectOptions = {},
  ): Promise<Reply<Body>> {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const response = await this.app.inject({
      ...options,
      method,
      url: path.startsWith('/api/') ? path : `/api${path}`,
      headers: { ...authorization, ...options.headers },
    });
    const { statusCode: status, headers, rawPayload: bytes } = response;
    const body: unknown = String(headers['content-type']).includes('json')
      ? response.json()
      : undefined;
    const code = status >= 400 ? (body as ApiErrorBody).code : undefined;
    return { status, code, body: body as Body, bytes, headers };
  }
}
