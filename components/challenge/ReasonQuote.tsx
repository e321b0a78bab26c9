import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';

export function ReasonQuote({ reason }: { reason: string }) {
  const { t } = useTranslation('challenge');
  return <AppText variant="quote">{t('quotedReason', { reason })}</AppText>;
}
