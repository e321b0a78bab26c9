import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/contexts/AppProviders';

import { createTestServices, type TestOptions, type TestServices } from './testServices';
import { waitUntilIdle } from './userActions';

/** Renders the real routes on existing `services`, for tests that script a fake before launch. */
export async function launchApp(services: TestServices, url = '/') {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitUntilIdle();
}

export async function renderApp({ url, ...options }: TestOptions & { url?: string } = {}) {
  const services = await createTestServices(options);
  await launchApp(services, url);
  return services;
}
