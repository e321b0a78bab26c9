import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useStores, useToastStore } from '@/contexts/StoresContext';
import { type BackupState, createBackupStore } from '@/stores/backup/backupStore';

/** Creates the screen's store, and prevents leaving the screen while a task is in progress. */
export function useBackupState(): BackupState {
  const { t } = useTranslation('backup');
  const services = useServices();
  const stores = useStores();
  const showToast = useToastStore((state) => state.showToast);
  const [store] = useState(() => createBackupStore(services, stores));
  const state = useStore(store);

  usePreventRemove(state.progressRatio !== null, () =>
    showToast({ kind: 'error', message: t('exitBlocked') }),
  );
  useEffect(() => () => store.getState().closeConfirmation(), [store]);

  return state;
}
