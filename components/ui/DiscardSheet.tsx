import { useTranslation } from 'react-i18next';

import type { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet(sheetProps: ReturnType<typeof useDiscardGuard>['sheetProps']) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
