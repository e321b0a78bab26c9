import { setImmediate } from 'node:timers/promises';

import { createStores, subscribeStores } from '@/stores/stores';

import { createTestServices, type TestOptions, type TestServices } from './testServices';

/** Lets work that an action does not await, such as the reminder sync, finish. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Launches the stores, without screens, on existing `services`. */
export async function launchStores(services: TestServices) {
  const stores = createStores(services);
  subscribeStores(stores, services);
  await stores.app.getState().startApp();
  await flushPromises();
  return stores;
}

export async function startStores(options?: TestOptions) {
  const services = await createTestServices(options);
  return { services, stores: await launchStores(services) };
}
