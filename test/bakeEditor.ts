import { listBakes } from '@/db/bakePages';

import { press } from './renderApp';
import type { TestDevice } from './testDevice';

export function rateBake(rating: number) {
  return press(new RegExp(`^${rating} of 5 stars`), 'radio');
}

export async function rateAndSaveBake(rating = 4) {
  await rateBake(rating);
  await press('Save bake');
}

export function listStoredBakes(device: TestDevice) {
  return listBakes(device.database, {}, null, 100);
}

/** Returns the newest bake. */
export async function readStoredBake(device: TestDevice) {
  return (await listStoredBakes(device))[0];
}
