import { once } from 'node:events';
import { createServer } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
/** Container bridges, virtual machine adapters and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale|wg)/i;

/** Returns the first IPv4 address of a physical interface in `interfaces`. */
export function findLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const lanInterface = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE_PATTERN.test(name) ? [] : addresses))
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'));
  if (!lanInterface) throw new Error('no LAN address found: connect to a network, or set DEV_LAN_ADDRESS');
  return lanInterface.address;
}

/** Throws an error that names `portVariable` unless `port` is free on `host`. */
export async function assertPortIsFree(host: string, port: string, portVariable: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(Number(port), host), 'listening');
  } catch (error) {
    throw new Error(`port ${port} is unavailable: stop the process that uses it, or set ${portVariable} (${error})`);
  }
  await once(server.close(), 'close');
}

/** Resolves once `url` returns a success status. Polling does not keep the process alive. */
export async function waitUntilAvailable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
