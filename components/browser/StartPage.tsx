import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useDraftStore } from '@/contexts/StoresContext';
import { extractProductUrl, getDisplayHost } from '@/domain/productUrl';
import { upgradeToHttps } from '@/domain/webPage';

import { BrowserMessage } from './BrowserMessage';

/** Makes no request. It offers the draft's link, for a shop that has blocked the import. */
export function StartPage({ onOpenUrl }: { onOpenUrl(url: string): void }) {
  const { t } = useTranslation('browser');
  const draftUrl = useDraftStore((state) => extractProductUrl(state.draft.linkText));

  return (
    <BrowserMessage kind="start">
      {draftUrl !== null && (
        <Button
          label={t('start.openLink', { host: getDisplayHost(draftUrl) })}
          icon={Link}
          variant="secondary"
          onPress={() => onOpenUrl(upgradeToHttps(draftUrl))}
        />
      )}
      <AppText variant="caption" color="textTertiary" align="center">
        {t('start.privacy')}
      </AppText>
    </BrowserMessage>
  );
}
