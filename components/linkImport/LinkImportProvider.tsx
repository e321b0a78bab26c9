import { createContext, type ReactNode, use, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { createLinkImportStore, type LinkImportState } from '@/stores/linkImportStore';

const LinkImportContext = createContext<StoreApi<LinkImportState> | null>(null);

/** Shares one import between New Challenge and the browser, which are separate routes. */
export function LinkImportProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const stores = useStores();
  const [store] = useState(() => createLinkImportStore(services, stores));
  return <LinkImportContext value={store}>{children}</LinkImportContext>;
}

export function useLinkImportStore<Selected>(selectState: (state: LinkImportState) => Selected) {
  const store = use(LinkImportContext);
  if (!store) throw new Error('useLinkImportStore must be called inside LinkImportProvider');
  return useStore(store, selectState);
}
