import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { BackupState } from '@/stores/backup/backupStore';
import type { RestorePreview } from '@/stores/backup/restoreActions';

import { ComparisonTable } from './ComparisonTable';
import { TaskStatus } from './TaskStatus';

export function RestoreSheet({ preview, state }: { preview: RestorePreview; state: BackupState }) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatDate } = useFormatters();
  const isRestoring = state.runningTask === 'restore';
  const isDestructive = Object.values(preview.currentCounts).some((count) => count > 0);
  const textKey = isDestructive ? 'confirmation.replacing' : 'confirmation.empty';

  return (
    <Sheet
      title={t('confirmation.title')}
      isOpen={state.isConfirming}
      onRequestClose={state.closeConfirmation}
      footer={
        <>
          <TaskStatus state={state} />
          <Button
            label={t(`${textKey}.confirm`)}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isRestoring}
            onPress={state.confirmRestore}
          />
          <Button
            label={t('common:actions.cancel')}
            variant="secondary"
            isDisabled={isRestoring}
            onPress={state.closeConfirmation}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {t(`${textKey}.message`, { date: formatDate(preview.backupDate, 'longDate') })}
      </AppText>
      <ComparisonTable preview={preview} />
    </Sheet>
  );
}
