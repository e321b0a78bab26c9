import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Column, StackingRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { extractProductUrl } from '@/domain/productUrl';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface PasteOfferProps {
  onPaste(url: string): void;
  onDecline(): void;
}

/** Appears if the clipboard holds text. That text is read only when Paste is pressed. */
export function PasteOffer({ onPaste, onDecline }: PasteOfferProps) {
  const { t } = useTranslation('linkImport');
  const { clipboard, logger } = useServices();
  const [hasCopiedText, setHasCopiedText] = useState(false);
  const [isLinkMissing, setIsLinkMissing] = useState(false);
  useAnnouncement(hasCopiedText ? t('paste.title') : undefined);

  useEffect(() => {
    clipboard.hasText().then(setHasCopiedText, logger.logError);
  }, [clipboard, logger]);

  const pasteAction = useAsyncAction(async () => {
    const url = extractProductUrl(await clipboard.readText());
    if (url === null) setIsLinkMissing(true);
    else onPaste(url);
  });

  if (!hasCopiedText) return null;
  if (isLinkMissing || pasteAction.hasFailed) return <Notice message={t('paste.noLink')} />;
  return (
    <>
      <Divider />
      <Column gap="none">
        <AppText variant="bodyStrong">{t('paste.title')}</AppText>
        <AppText variant="caption">{t('paste.message')}</AppText>
      </Column>
      <StackingRow gap="sm">
        <Button
          label={t('paste.confirm')}
          isBusy={pasteAction.isPending}
          isFlexible
          onPress={pasteAction.runAction}
        />
        <Button label={t('paste.decline')} variant="text" isFlexible onPress={onDecline} />
      </StackingRow>
    </>
  );
}
