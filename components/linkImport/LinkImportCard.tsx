import { router, useIsFocused } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LinkField } from '@/components/itemForm/LinkField';
import type { ItemFormProps } from '@/components/itemForm/useItemForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { StackingRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useLinkImportStore, usePremiumStore } from '@/contexts/StoresContext';
import type { ItemForm } from '@/domain/itemForm';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ImportProgressRow } from './ImportProgressRow';
import { ImportResultNotice } from './ImportResultNotice';
import { PasteOffer } from './PasteOffer';

export function LinkImportCard(formProps: ItemFormProps) {
  const { t } = useTranslation(['linkImport', 'premium']);
  const isPremium = usePremiumStore((state) => state.isPremium);
  const { progress, importLink, cancelImport } = useLinkImportStore((state) => state);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  // Set by `openBrowser`, and cleared when `progress.status` leaves `idle`.
  const [shouldOfferPaste, setShouldOfferPaste] = useState(false);
  if (shouldOfferPaste && progress.status !== 'idle') setShouldOfferPaste(false);

  // A free user's button opens Premium, which has its own offline state.
  const isImportDisabled = isPremium && !isOnline;

  function startImport(): void {
    Keyboard.dismiss();
    if (isPremium) void importLink();
    else router.navigate('/premium?reason=import');
  }

  function openBrowser(): void {
    cancelImport();
    setShouldOfferPaste(true);
    router.navigate('/browser');
  }

  function changeLink(changes: Partial<ItemForm>): void {
    setShouldOfferPaste(false);
    formProps.onChange(changes);
  }

  return (
    <Card>
      <CardHeader title={t('title')} variant="overline">
        {!isPremium && <Pill label={t('premium:name')} icon={Sparkles} tone="highlight" />}
      </CardHeader>
      <LinkField
        {...formProps}
        errors={
          progress.status === 'invalid_link' ? { link: progress.errorCode } : formProps.errors
        }
        onChange={changeLink}
        isLabelHidden
      />
      {progress.status === 'reading_page' || progress.status === 'saving_photo' ? (
        <ImportProgressRow message={t(`progress.${progress.status}`)} onCancel={cancelImport} />
      ) : (
        <StackingRow gap="sm">
          <Button
            label={t('import')}
            icon={Download}
            variant="secondary"
            isDisabled={isImportDisabled}
            isFlexible
            onPress={startImport}
          />
          <Button
            label={t('browse')}
            icon={Globe}
            variant="secondary"
            isFlexible
            onPress={openBrowser}
          />
        </StackingRow>
      )}
      {isImportDisabled && <Notice message={t('offline')} icon={WifiOff} />}
      <ImportResultNotice progress={progress} />
      {shouldOfferPaste && isPremium && isFocused && (
        <PasteOffer
          onPaste={(linkText) => changeLink({ linkText })}
          onDecline={() => setShouldOfferPaste(false)}
        />
      )}
    </Card>
  );
}
