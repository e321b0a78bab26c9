import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { palettes } from '@/constants/theme';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';
import { createStores, subscribeStores } from '@/stores/stores';

import { ColorsContext } from './ColorsContext';
import { ServicesContext } from './ServicesContext';
import { StoresContext } from './StoresContext';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const [stores] = useState(() => createStores(services));
  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;

  useEffect(() => {
    const unsubscribeStores = subscribeStores(stores, services);
    void stores.app.getState().startApp();
    return unsubscribeStores;
  }, [services, stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ColorsContext value={colors}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </ColorsContext>
      </StoresContext>
    </ServicesContext>
  );
}
