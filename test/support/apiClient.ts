import { randomUUID } from 'node:crypto';
import type { Session } from '@cheap-eats/domain';

export interface CallOptions {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

interface Inbox {
  lastCodeFor(email: string): string | undefined | Promise<string>;
}

export const freshEmail = (host = 'example.com') => `${randomUUID()}@${host}`;

/** Calls the API at `url` over HTTP, and reads sign-in codes from `mail`. */
export function apiClient(url: string, mail: Inbox) {
  async function call(method: string, path: string, options: CallOptions = {}) {
    const { body, token } = options;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.startsWith('application/json');
    return { status, headers, body: isJson ? JSON.parse(text) : undefined };
  }

  const requestCode = (email: string) =>
    call('POST', '/auth/otp/request', { body: { email } });

  const verifyCode = async (email: string, code = mail.lastCodeFor(email)) =>
    call('POST', '/auth/otp/verify', { body: { email, code: await code } });

  /** Signs in by e-mail. The session's own `call` sends its token. */
  async function signIn(email = freshEmail()) {
    await requestCode(email);
    const answer = await verifyCode(email);
    if (answer.status !== 200) {
      throw new Error(`Sign-in failed: ${answer.body.message}`);
    }
    const { token, user }: Session = answer.body;
    const callSignedIn = (method: string, path: string, body?: unknown) =>
      call(method, path, { body, token });
    return { token, user, email, call: callSignedIn };
  }

  return { call, requestCode, verifyCode, signIn };
}
