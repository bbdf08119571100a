import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Whom a limit counts when there is no account. One IPv6 customer holds a whole /64. */
export function clientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
