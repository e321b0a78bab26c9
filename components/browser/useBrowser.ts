import { useRef, useState } from 'react';

import type { BrowserViewHandle, BrowserViewState } from '@/services/browserView';

export interface BrowserSession extends BrowserViewState {
  /** The React key of the web view. */
  viewKey: number;
  initialUrl: string;
}

/** Holds the browser's navigation state. `session` is null on the start page, which has no view. */
export function useBrowser() {
  const viewRef = useRef<BrowserViewHandle>(null);
  const [session, setSession] = useState<BrowserSession | null>(null);

  function updateSession(changes: Partial<BrowserViewState>): void {
    setSession((currentSession) => currentSession && { ...currentSession, ...changes });
  }

  function startSession(url: string): void {
    setSession({
      viewKey: (session?.viewKey ?? 0) + 1,
      initialUrl: url,
      url,
      canGoBack: false,
      canGoForward: false,
      progress: 0,
      hasFailed: false,
    });
  }

  function openUrl(url: string): void {
    if (session === null || session.hasFailed) startSession(url);
    else viewRef.current?.loadUrl(url);
  }

  function reloadPage(): void {
    if (session?.hasFailed) startSession(session.url);
    else viewRef.current?.reloadPage();
  }

  /** From the first page, it returns to the start page. */
  function goBack(): void {
    if (!session?.canGoBack) return setSession(null);
    updateSession({ hasFailed: false });
    viewRef.current?.goBack();
  }

  function goForward(): void {
    updateSession({ hasFailed: false });
    viewRef.current?.goForward();
  }

  return { session, viewRef, updateSession, openUrl, reloadPage, goBack, goForward };
}
