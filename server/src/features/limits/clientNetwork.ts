import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Whom a limit "for each IP" counts. One IPv6 subscriber has a whole /64. */
export function clientNetwork({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
