import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeaderTitle } from '@/components/ui/Headings';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { BackButton } from '@/components/ui/NavigationButtons';
import { Screen } from '@/components/ui/Screen';
import { useChallengeStore } from '@/contexts/StoresContext';
import { hasNoChallenges } from '@/stores/challengeLists';

import { ActionRow } from './ActionRow';
import { DataSummaryCard } from './DataSummaryCard';
import { RestoreSheet } from './RestoreSheet';
import { TaskStatus } from './TaskStatus';
import { useBackupState } from './useBackupState';

export function BackupScreen() {
  const { t } = useTranslation('backup');
  const state = useBackupState();
  const { runningTask, preview, isConfirming } = state;
  const actions = {
    save: { icon: Download, onPress: state.saveBackup },
    pick: { icon: ArchiveRestore, onPress: state.prepareRestore },
    csv: { icon: FileSpreadsheet, onPress: state.exportCsv },
  };

  // Without challenges, as on a new phone, restoring is the main action and a CSV has no rows.
  const [primaryTask, ...secondaryTasks] = useChallengeStore(hasNoChallenges)
    ? (['pick', 'save'] as const)
    : (['save', 'pick', 'csv'] as const);

  function getActionProps(task: keyof typeof actions) {
    return {
      ...actions[task],
      label: t(`actions.${task}.label`),
      isBusy: runningTask === task,
      isDisabled: runningTask !== null && runningTask !== task,
    };
  }

  return (
    <Screen
      header={
        <>
          <BackButton />
          <HeaderTitle title={t('title')} />
        </>
      }
      footer={
        <>
          {!isConfirming && <TaskStatus state={state} />}
          <Button {...getActionProps(primaryTask)} />
        </>
      }
    >
      <DataSummaryCard />
      <ListGroup>
        {secondaryTasks.map((task) => (
          <ActionRow
            key={task}
            {...getActionProps(task)}
            description={t(`actions.${task}.description`)}
          />
        ))}
      </ListGroup>
      <Row gap="sm" align="flex-start">
        <Icon icon={LockOpen} size={16} color="textTertiary" />
        <AppText variant="caption" color="textTertiary" isFlexible>
          {t('notEncrypted')}
        </AppText>
      </Row>
      {preview && <RestoreSheet preview={preview} state={state} />}
    </Screen>
  );
}
