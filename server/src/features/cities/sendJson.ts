import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { ENCODINGS, type Encoding } from '../publishing/encodings.ts';

const OFFERED = [...ENCODINGS];

/** JSON that exists ahead of any request, in every encoding. */
export interface PreparedJson {
  /** Changes with the content. */
  tag: string;
  read(encoding: Encoding): Promise<Buffer | Readable>;
}

export async function sendJson(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  json: PreparedJson,
) {
  const tag = `"${json.tag}"`;
  reply.headers({
    // Weak, because the encodings share it.
    etag: `W/${tag}`,
    'cache-control': 'public, no-cache',
    vary: 'accept-encoding',
  });
  if (headers['if-none-match']?.includes(tag)) {
    return reply.code(304).send();
  }

  const encoding =
    negotiate(headers['accept-encoding'] ?? '', OFFERED) ?? 'identity';
  const body = await json.read(encoding);
  if (encoding !== 'identity') {
    reply.header('content-encoding', encoding);
  }
  return reply.type('application/json; charset=utf-8').send(body);
}
