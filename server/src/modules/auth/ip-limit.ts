import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context.js';
import { computeKeyedHash } from '../../hashing.js';

/** An IPv6 client can use every address of its /64 network. IPv4 addresses are shorter than this. */
const NETWORK_PREFIX_BYTES = 8;

function getNetworkPrefix(ipAddress: string): string {
  // A proxy can put any text into X-Forwarded-For.
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join();
}

/** Counts a sign-in request against its client's limit, without storing the IP address. */
export function consumeSignInLimit({ config, rateLimiter }: Context, request: Request) {
  const key = computeKeyedHash(config, 'ipAddress', getNetworkPrefix(String(request.ip)));
  return rateLimiter.consume('signIn', key);
}
