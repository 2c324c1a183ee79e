import { networkInterfaces } from 'node:os';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|virtualbox|vboxnet|utun|tun|tap|wg|tailscale|zt)/i;

/** Returns the address at which a phone on the local network reaches a server bound to `bindHost`. */
export function getAdvertisedHost(bindHost: string, interfaces = networkInterfaces()): string {
  if (!WILDCARD_HOSTS.includes(bindHost)) return bindHost;
  const candidates = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    addresses
      .filter(
        ({ family, internal, address }) =>
          family === 'IPv4' && !internal && !address.startsWith('169.254.'),
      )
      .map(({ address }) => ({ address, isVirtual: VIRTUAL_INTERFACE_PATTERN.test(name) })),
  );
  const candidate = candidates.find(({ isVirtual }) => !isVirtual) ?? candidates[0];
  return candidate?.address ?? '127.0.0.1';
}
