import { BlockList, isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { hasHttpsAddress, type TransportConfig } from './settings';

// With no mail, nothing proves who owns an address, so only this machine may reach the server.

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

function isLoopback(host: string) {
  const address = host.toLowerCase().replace(/^\[(.*)\]$/, '$1');
  return address === 'localhost' || loopback.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

export function refuseUnsafeStart(config: TransportConfig) {
  if (config.development || isLoopback(config.HOST)) return;
  if (hasHttpsAddress(config) && config.SMTP_URL) return;
  throw new Error(
    `HOST=${config.HOST} lets other machines connect, which needs an https PUBLIC_URL and an SMTP_URL.`,
  );
}

export const isLocalOnly = (config: TransportConfig) => !config.SMTP_URL && !config.development;

/** The Host check also stops a web page that has pointed its own name at 127.0.0.1. */
export const isLocalRequest = (request: FastifyRequest) =>
  !Object.keys(request.headers).some((name) => FORWARDING_HEADER.test(name)) &&
  isLoopback(request.hostname);
