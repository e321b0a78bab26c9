import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkStatus.addStatusListener(setIsOnline), [networkStatus]);
  return isOnline;
}
