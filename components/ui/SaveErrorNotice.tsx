import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

export function SaveErrorNotice() {
  const { t } = useTranslation();
  return <Notice message={t('errors.save')} />;
}
