import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/contexts/AppProviders';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
