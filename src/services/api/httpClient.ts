import { z } from 'zod';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  body?: unknown;
  token?: string;
  timeoutMs?: number;
}

export interface HttpClient {
  baseUrl: string;
  /** Rejects only with an `ApiError`. */
  request<Answer>(
    method: Method,
    path: string,
    options?: RequestOptions,
  ): Promise<Answer>;
}

async function readAnswer(response: Response) {
  if (response.status === 204) {
    return undefined;
  }
  const body = await response.json();
  if (response.ok) {
    return body;
  }
  const retryAfter = Number(response.headers.get('retry-after')) || undefined;
  throw new ApiError(response.status, errorBodySchema.parse(body), retryAfter);
}

export function createHttpClient(address: string): HttpClient {
  const baseUrl = address.replace(/\/$/, '');
  return {
    baseUrl,
    async request(method, path, options = {}) {
      const { body, token, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
      // React Native has no AbortSignal.timeout.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(baseUrl + path, {
          method,
          signal: controller.signal,
          headers: {
            ...(body !== undefined && { 'content-type': 'application/json' }),
            ...(token && { authorization: `Bearer ${token}` }),
          },
          body: JSON.stringify(body),
        });
        return await readAnswer(response);
      } catch (error) {
        // A Wi-Fi login page lands here too: only our own JSON counts as a refusal.
        throw error instanceof ApiError
          ? error
          : ApiError.unreachable(String(error));
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
