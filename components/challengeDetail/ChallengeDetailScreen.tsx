import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { ReasonQuote } from '@/components/challenge/ReasonQuote';
import { ScoreCard } from '@/components/challenge/ScoreCard';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { BackButton } from '@/components/ui/NavigationButtons';
import { Screen } from '@/components/ui/Screen';
import { useChallengeStore } from '@/contexts/StoresContext';
import { isHeldStatus, isRunningStatus } from '@/domain/challenge';
import { useSheetState } from '@/hooks/useSheetState';

import { AnswersCard } from './AnswersCard';
import { DeleteButton } from './DeleteButton';
import { ItemHeader } from './ItemHeader';
import { MilestoneChips } from './MilestoneChips';
import { OutcomeCard } from './OutcomeCard';
import { ProgressCard } from './ProgressCard';
import { RunningActions } from './RunningActions';
import { SourceLink } from './SourceLink';

export function ChallengeDetailScreen({ challenge }: ChallengeProps) {
  const { id, status, reason, sourceUrl } = challenge;
  const { t } = useTranslation('challengeDetail');
  const { offerReminder } = useLocalSearchParams();
  const finishChallenge = useChallengeStore((state) => state.finishChallenge);
  const giveInSheet = useSheetState();
  const isRunning = isRunningStatus(status);

  const header = (
    <>
      <BackButton />
      <Row gap="sm" justify="flex-end" isFlexible>
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => router.navigate(`/challenge/${id}/edit`)}
        />
        <DeleteButton challenge={challenge} />
      </Row>
    </>
  );

  return (
    <>
      <Screen
        // Finishing remounts the screen, which scrolls back up to the outcome.
        key={String(isRunning)}
        header={header}
        footer={
          isRunning && <RunningActions challenge={challenge} onGiveIn={giveInSheet.openSheet} />
        }
      >
        <ItemHeader challenge={challenge} />
        {isRunning ? (
          <ProgressCard challenge={challenge} />
        ) : (
          <OutcomeCard challenge={challenge} status={status} />
        )}
        {isRunning && offerReminder === 'true' && <ReminderOffer />}
        {isHeldStatus(status) && <ScoreCard challenge={challenge} />}
        <Card>
          <AppText variant="overline">{t('reason')}</AppText>
          <ReasonQuote reason={reason} />
        </Card>
        <MilestoneChips challenge={challenge} />
        <AnswersCard challenge={challenge} />
        {sourceUrl !== null && <SourceLink url={sourceUrl} />}
      </Screen>
      <ConfirmSheet
        {...giveInSheet.sheetProps}
        title={t('giveIn.title')}
        message={t('giveIn.message')}
        confirmLabel={t('giveIn.confirm')}
        confirmVariant="primary"
        onConfirm={() => finishChallenge(id, 'gave_in')}
      />
    </>
  );
}
