import { randomUUID } from 'expo-crypto';
import { type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import { isHttpsUrl, upgradeToHttps, type WebPage } from '@/domain/webPage';

import { createBrowserPageReader } from './browserPageReader';
import { clearCookies } from './clearCookies';

export interface BrowserViewState {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
  /** From 0 to 1. */
  progress: number;
  /** The view only ever sets it to true. Loading an address after that needs a new view. */
  hasFailed: boolean;
}

export interface BrowserViewHandle {
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
  reloadPage(): void;
  /** Resolves to null if the displayed page does not answer in time. */
  readPage(): Promise<WebPage | null>;
}

export interface BrowserViewProps {
  ref: Ref<BrowserViewHandle>;
  /** An https address. Android loads it without consulting the navigation filter. */
  initialUrl: string;
  onStateChange(changes: Partial<BrowserViewState>): void;
}

export function BrowserView({ ref, initialUrl, onStateChange }: BrowserViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [sourceUrl, setSourceUrl] = useState(initialUrl);
  const [pageReader] = useState(() => createBrowserPageReader(randomUUID));

  // On Android, `incognito` clears cookies when the view opens but not when it closes.
  useEffect(() => clearCookies, []);

  function injectScript(script: string): void {
    webViewRef.current?.injectJavaScript(script);
  }

  function loadUrl(requestedUrl: string): void {
    const url = upgradeToHttps(requestedUrl);
    if (!isHttpsUrl(url)) return;
    // An unchanged `source` loads nothing, even if links have since led to another page.
    if (url === sourceUrl) injectScript(`location.assign(${JSON.stringify(url)}); true;`);
    else setSourceUrl(url);
  }

  function filterNavigation({ url, isTopFrame = true }: { url: string; isTopFrame?: boolean }) {
    if (isHttpsUrl(url) || url === 'about:blank') return true;
    // Unlike `loadUrl`, this cannot loop on a site that redirects https back to http.
    const httpsUrl = upgradeToHttps(url);
    if (isTopFrame && isHttpsUrl(httpsUrl)) setSourceUrl(httpsUrl);
    return false;
  }

  function reportProcessExit(): void {
    onStateChange({ hasFailed: true, canGoBack: false, canGoForward: false });
  }

  useImperativeHandle(ref, () => ({
    loadUrl,
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reloadPage: () => webViewRef.current?.reload(),
    readPage: () => pageReader.readPage(injectScript),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: sourceUrl }}
      incognito
      thirdPartyCookiesEnabled={false}
      // Android ignores this prop; the patch in patches/ denies the camera there.
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      // An address outside this list would bypass `filterNavigation` and open in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={filterNavigation}
      onOpenWindow={({ nativeEvent }) => loadUrl(nativeEvent.targetUrl)}
      onNavigationStateChange={({ url, canGoBack, canGoForward }) =>
        onStateChange({ canGoBack, canGoForward, ...(isHttpsUrl(url) && { url }) })
      }
      onLoadProgress={({ nativeEvent }) => onStateChange({ progress: nativeEvent.progress })}
      onMessage={({ nativeEvent }) => pageReader.receiveMessage(nativeEvent.data, nativeEvent.url)}
      onError={(event) => {
        // Suppresses the library's own, untranslated error view.
        event.preventDefault();
        onStateChange({ hasFailed: true });
      }}
      onRenderProcessGone={reportProcessExit}
      onContentProcessDidTerminate={reportProcessExit}
    />
  );
}
