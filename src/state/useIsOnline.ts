import { useEffect, useState } from 'react';

import { useServices } from './appContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);
  return isOnline;
}
