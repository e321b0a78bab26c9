import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoresContext';
import { calculateMsUntilNextDate } from '@/domain/timeZone';

/** Refreshes the app at each local midnight and on each return to the foreground. */
export function useAppRefresh(): void {
  const { appLifecycle, clock } = useServices();
  const refreshApp = useAppStore((state) => state.refreshApp);

  useEffect(() => {
    function startMidnightTimer() {
      return setTimeout(handleRefresh, calculateMsUntilNextDate(clock.getCurrentTime()));
    }

    // The timer restarts on foreground too, because the clock or the zone may have changed.
    function handleRefresh(): void {
      void refreshApp();
      clearTimeout(midnightTimer);
      midnightTimer = startMidnightTimer();
    }

    let midnightTimer = startMidnightTimer();
    const removeStateListener = appLifecycle.addStateListener((isActive) => {
      if (isActive) handleRefresh();
    });
    return () => {
      clearTimeout(midnightTimer);
      removeStateListener();
    };
  }, [appLifecycle, clock, refreshApp]);
}
