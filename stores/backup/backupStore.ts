import { createStore } from 'zustand/vanilla';

import { BackupError, type BackupErrorCode } from '@/domain/backup/backupError';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';

import type { Stores } from '../stores';
import { shareBackup, shareCsv } from './exportActions';
import {
  pickBackup,
  type PickedBackup,
  restoreBackup,
  type RestorePreview,
} from './restoreActions';

export type BackupTask = 'save' | 'csv' | 'pick' | 'restore';

export interface BackupFailure {
  task: BackupTask;
  /** Null if the cause is the device (storage, database, share sheet) and not the content. */
  code: BackupErrorCode | null;
}

/** The state of one Backup screen. No action rejects, and each does nothing while a task runs. */
export interface BackupState {
  runningTask: BackupTask | null;
  /** From 0 to 1. Null while idle and until the picker has delivered a file. */
  progressRatio: number | null;
  failure: BackupFailure | null;
  /** The photos that the last backup had to omit. */
  missingPhotoCount: number;
  /** Outlives the confirmation, so that the sheet keeps its content while it closes. */
  preview: RestorePreview | null;
  isConfirming: boolean;
  saveBackup(): Promise<void>;
  exportCsv(): Promise<void>;
  prepareRestore(): Promise<void>;
  /** After a failure the confirmation stays open for a retry. */
  confirmRestore(): Promise<void>;
  closeConfirmation(): void;
}

export function createBackupStore(services: Services, stores: Stores) {
  const { haptics, logger } = services;
  const { showToast } = stores.toast.getState();
  let pickedBackup: PickedBackup | null = null;

  return createStore<BackupState>()((set, get) => {
    const setProgress = (progressRatio: number) => set({ progressRatio });

    async function runTask(task: BackupTask, executeTask: () => Promise<void>): Promise<void> {
      if (get().runningTask) return;
      set({ runningTask: task, failure: null, missingPhotoCount: 0 });
      try {
        await executeTask();
      } catch (error) {
        logger.logError(error);
        set({ failure: { task, code: error instanceof BackupError ? error.code : null } });
      } finally {
        set({ runningTask: null, progressRatio: null });
      }
    }

    function releaseBackup(): void {
      try {
        pickedBackup?.closeFile();
      } catch (error) {
        logger.logError(error);
      }
      pickedBackup = null;
      set({ isConfirming: false, failure: null });
    }

    return {
      runningTask: null,
      progressRatio: null,
      failure: null,
      missingPhotoCount: 0,
      preview: null,
      isConfirming: false,

      saveBackup: () => runTask('save', async () => set(await shareBackup(services, setProgress))),

      exportCsv: () => runTask('csv', () => shareCsv(services, setProgress)),

      prepareRestore: () =>
        runTask('pick', async () => {
          releaseBackup();
          pickedBackup = await pickBackup(services, setProgress);
          if (pickedBackup) set({ preview: pickedBackup.preview, isConfirming: true });
        }),

      confirmRestore: () =>
        runTask('restore', async () => {
          if (!pickedBackup) return;
          await restoreBackup(services, stores, pickedBackup, setProgress);
          releaseBackup();
          haptics.playSuccess();
          showToast({ kind: 'success', message: i18n.t('restored', { ns: 'backup' }) });
        }),

      closeConfirmation() {
        if (!get().runningTask) releaseBackup();
      },
    };
  });
}
