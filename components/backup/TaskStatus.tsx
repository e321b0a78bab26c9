import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { BackupFailure, BackupState } from '@/stores/backup/backupStore';

import { TaskProgress } from './TaskProgress';

function getFailureKey({ task, code }: BackupFailure) {
  if (code === null) return `failures.${task}` as const;
  if (task !== 'save') return `validationErrors.${code}` as const;
  return code === 'too_large'
    ? 'saveValidationErrors.too_large'
    : 'saveValidationErrors.inconsistent';
}

/** The progress of the running task, or the warning that the last one left. */
export function TaskStatus({ state }: { state: BackupState }) {
  const { t } = useTranslation('backup');
  const { runningTask, progressRatio, failure, missingPhotoCount } = state;

  if (runningTask && progressRatio !== null) {
    return <TaskProgress label={t(`progress.${runningTask}`)} ratio={progressRatio} />;
  }
  if (!failure && missingPhotoCount === 0) return null;

  const message = failure
    ? t(getFailureKey(failure))
    : t('missingPhotos', { count: missingPhotoCount });
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notice}>
      <Notice message={message} />
    </ScrollView>
  );
}

// At the largest text sizes, an unbounded notice would push the footer's buttons off the screen.
const styles = StyleSheet.create({ notice: { maxHeight: 180 } });
