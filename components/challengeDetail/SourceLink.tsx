import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { getDisplayHost } from '@/domain/productUrl';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SourceLink({ url }: { url: string }) {
  const { t } = useTranslation('challengeDetail');
  const { externalLinks } = useServices();
  const openAction = useAsyncAction(() => externalLinks.openUrl(url));
  return (
    <>
      <ListGroup>
        <ListRow
          label={t('sourceLink.label')}
          value={getDisplayHost(url)}
          destination="external"
          onPress={openAction.runAction}
        />
      </ListGroup>
      {openAction.hasFailed && <Notice message={t('sourceLink.failed')} />}
    </>
  );
}
