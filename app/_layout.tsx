import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppNavigator } from '@/components/shell/AppNavigator';
import { SystemTheme } from '@/components/shell/SystemTheme';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { PrivacyCover } from '@/components/ui/PrivacyCover';
import { useAppStore } from '@/contexts/StoresContext';
import { useAppFonts } from '@/hooks/useAppFonts';

void SplashScreen.preventAutoHideAsync();

// Puts the tabs below every deep link, so that Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ErrorScreen cause="render_failed" onRetry={retry} />;
}

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  const { loadStatus, startApp } = useAppStore((state) => state);
  const isReady = areFontsReady && loadStatus !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SystemTheme>
      {loadStatus === 'loaded' ? (
        <AppNavigator />
      ) : (
        <ErrorScreen cause={loadStatus} onRetry={startApp} />
      )}
      <PrivacyCover />
    </SystemTheme>
  );
}
