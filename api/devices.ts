import { httpClient } from './httpClient';
import type { Device } from './types';

export async function putDevice(device: Device): Promise<void> {
  await httpClient.put('/devices', device);
}
