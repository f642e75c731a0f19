import type { NetworkInterfaceInfo } from 'node:os';

import { findLanAddress } from './network';

function buildAddress(address: string, overrides = {}) {
  return { address, family: 'IPv4', internal: false, ...overrides } as NetworkInterfaceInfo;
}

const LOOPBACK = { lo: [buildAddress('127.0.0.1', { internal: true })] };

it('skips loopback, virtual, link-local and IPv6 addresses', () => {
  const interfaces = {
    ...LOOPBACK,
    docker0: [buildAddress('172.17.0.1')],
    en0: [buildAddress('169.254.10.2')],
    en1: [buildAddress('fe80::1', { family: 'IPv6' }), buildAddress('192.168.1.20')],
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

it('names DEV_LAN_ADDRESS when there is no LAN address', () => {
  expect(() => findLanAddress(LOOPBACK)).toThrow('DEV_LAN_ADDRESS');
});
