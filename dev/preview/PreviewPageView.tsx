import type { SyntheticEvent } from 'react';

import type { PageViewProps } from '../fakes/fakeBrowserView';
import { SHOP_MOUNT_PATH } from '../shop/shopCatalog';

/** Draws a shop page in a frame. The frame never navigates, which would alter the app's history. */
export function PreviewPageView({ page, onLinkPress }: PageViewProps) {
  function interceptLinks({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    currentTarget.contentDocument?.querySelectorAll('a').forEach((link) => {
      link.onclick = (event) => {
        event.preventDefault();
        onLinkPress(new URL(link.getAttribute('href') ?? '', page.url).href);
      };
    });
  }

  return (
    <iframe
      key={page.url}
      title={page.url}
      srcDoc={page.html.replace('<head>', `<head><base href="${SHOP_MOUNT_PATH}/">`)}
      onLoad={interceptLinks}
      style={{ flex: 1, border: 0 }}
    />
  );
}
