import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { BackupFailure, BackupState } from '@/stores/backup/backupStore';

import { TaskProgress } from './TaskProgress';

function getFailureKey({ task, code }: BackupFailure) {
  if (code === null) return `failures.${task}` as const;
  if (task !== 'save') return `refusals.${code}` as const;
  return code === 'too_large' ? 'saveRefusals.too_large' : 'saveRefusals.inconsistent';
}

/** The progress of the running task, or the warning that the last one left. */
export function TaskStatus({ state }: { state: BackupState }) {
  const { t } = useTranslation('backup');
  const { runningTask, progressRatio, failure, missingPhotoCount } = state;

  if (runningTask && progressRatio !== null) {
    return <TaskProgress label={t(`progress.${runningTask}`)} ratio={progressRatio} />;
  }
  if (failure) return <Notice message={t(getFailureKey(failure))} />;
  if (missingPhotoCount === 0) return null;
  return <Notice message={t('missingPhotos', { count: missingPhotoCount })} />;
}
