import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ImportProgress } from '@/stores/linkImportStore';

export function ImportResultNotice({ progress }: { progress: ImportProgress }) {
  const { t } = useTranslation('linkImport');

  switch (progress.status) {
    case 'missing_link':
      return <Notice message={t('missingLink')} icon={Info} tone="neutral" />;
    case 'complete':
      return <Notice message={t('complete')} icon={CircleCheck} tone="accent" />;
    case 'incomplete': {
      const { errorCode, pageCurrency } = progress;
      const cause = errorCode && t(`errors.${errorCode}`, { currency: pageCurrency });
      return <Notice message={t('incomplete')} detail={cause} />;
    }
    default:
      return null;
  }
}
