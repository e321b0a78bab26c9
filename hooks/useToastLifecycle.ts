import { useEffect } from 'react';

import { useToastStore } from '@/contexts/StoresContext';

import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 4500;

/** Announces the current toast once and hides it after its duration. */
export function useToastLifecycle(): void {
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.kind === 'success' ? SHORT_DURATION_MS : LONG_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);
}
