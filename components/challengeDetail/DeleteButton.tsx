import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useChallengeStore } from '@/contexts/StoresContext';
import { useSheetState } from '@/hooks/useSheetState';

export function DeleteButton({ challenge }: ChallengeProps) {
  const { t } = useTranslation('challengeDetail');
  const deleteChallenge = useChallengeStore((state) => state.deleteChallenge);
  const { openSheet, sheetProps } = useSheetState();

  async function confirmDeletion(): Promise<void> {
    await deleteChallenge(challenge);
    router.dismissTo('/');
  }

  return (
    <>
      <IconButton icon={Trash} label={t('delete.label')} onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title={t('delete.title')}
        message={t(challenge.status === 'skipped' ? 'delete.skippedMessage' : 'delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
