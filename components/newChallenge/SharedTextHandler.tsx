import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDraftStore } from '@/contexts/StoresContext';
import { isDraftStarted, parseSharedText } from '@/domain/challengeDraft';
import { useSheetState } from '@/hooks/useSheetState';

/** Fills the draft from the route's `text` parameter, asking first if a draft is started. */
export function SharedTextHandler() {
  const { t } = useTranslation('newChallenge');
  const { text } = useLocalSearchParams<{ text?: string }>();
  const { draft, resetDraft, updateDraft } = useDraftStore((state) => state);
  const { openSheet, sheetProps } = useSheetState();
  const sharedTextRef = useRef('');

  function replaceDraft(): void {
    // Emptying the draft first ends its import, even if the shared link is the same.
    resetDraft();
    updateDraft(parseSharedText(sharedTextRef.current));
  }

  const receiveText = useEffectEvent((sharedText: string) => {
    sharedTextRef.current = sharedText;
    // Clearing the parameter lets the same text be shared again.
    router.setParams({ text: undefined });
    if (isDraftStarted(draft)) openSheet();
    else replaceDraft();
  });

  useEffect(() => {
    if (text) receiveText(text);
  }, [text]);

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('replaceDraft.title')}
      message={t('replaceDraft.message')}
      confirmLabel={t('replaceDraft.confirm')}
      confirmVariant="primary"
      cancelLabel={t('replaceDraft.cancel')}
      onConfirm={replaceDraft}
    />
  );
}
