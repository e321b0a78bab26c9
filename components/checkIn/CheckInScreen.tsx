import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { ItemPhoto } from '@/components/challenge/ItemPhoto';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { TextField } from '@/components/ui/TextField';
import { TitledText } from '@/components/ui/TitledText';
import { ToastHost } from '@/components/ui/ToastHost';
import { useChallengeStore } from '@/contexts/StoresContext';
import { MAX_NOTE_LENGTH } from '@/domain/challenge';
import { getCurrentDayIndex, isCheckInDue } from '@/domain/challengeProgress';
import { isMilestoneDay } from '@/domain/milestone';
import { countCodePoints, normalizeLine } from '@/domain/textInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCheckInSequence } from '@/hooks/useCheckInSequence';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToday } from '@/hooks/useToday';

import { DesireSlider } from './DesireSlider';

const DEFAULT_DESIRE = 5;

export function CheckInScreen({ challenge }: ChallengeProps) {
  // Evaluated once, so that saving does not trigger the redirect.
  const [wasDueOnOpen] = useState(isCheckInDue(challenge, useToday()));
  if (!wasDueOnOpen) return <Redirect href={`/challenge/${challenge.id}`} />;
  return <CheckInForm challenge={challenge} />;
}

function CheckInForm({ challenge }: ChallengeProps) {
  const { t } = useTranslation(['checkIn', 'challenge', 'common']);
  const saveCheckIn = useChallengeStore((state) => state.saveCheckIn);
  const dayIndex = getCurrentDayIndex(challenge, useToday());
  const { position, total, openMilestone, continueSequence } = useCheckInSequence(challenge.id);
  const [desire, setDesire] = useState(challenge.checkIns.at(-1)?.desire ?? DEFAULT_DESIRE);
  const [noteText, setNoteText] = useState('');

  const note = normalizeLine(noteText);
  const isNoteTooLong = countCodePoints(note) > MAX_NOTE_LENGTH;
  const discardGuard = useDiscardGuard(note !== '');

  const saveAction = useAsyncAction(async () => {
    const answer = { challengeId: challenge.id, desire, note: note || null };
    const savedDayIndex = (await saveCheckIn(answer))?.highestDayIndex;
    discardGuard.allowExit();
    if (isMilestoneDay(savedDayIndex)) openMilestone(savedDayIndex);
    else continueSequence();
  });

  const header = (
    <>
      <ItemPhoto fileName={challenge.photoFileName} size={44} />
      <TitledText
        title={challenge.title}
        maxTitleLineCount={2}
        caption={t('challenge:dayOfTotal', { dayIndex })}
      />
      {total > 1 && (
        <AppText variant="overline">{t('common:position', { position, total })}</AppText>
      )}
    </>
  );

  return (
    <SheetPanel
      isOpen
      onRequestClose={router.back}
      overlay={<ToastHost />}
      header={header}
      footer={
        <>
          {saveAction.hasFailed && <SaveErrorNotice />}
          <TextField
            label={t('note.label')}
            isLabelHidden
            placeholder={t('note.label')}
            value={noteText}
            onChangeText={setNoteText}
            lengthLimit={MAX_NOTE_LENGTH}
            errorMessage={isNoteTooLong ? t('note.tooLong', { limit: MAX_NOTE_LENGTH }) : undefined}
            enterKeyHint="done"
          />
          <Button
            label={t('common:actions.save')}
            isDisabled={isNoteTooLong}
            isBusy={saveAction.isPending}
            onPress={saveAction.runAction}
          />
        </>
      }
    >
      <AppText role="heading" variant="heading" align="center">
        {t('question')}
      </AppText>
      <DesireSlider desire={desire} onChange={setDesire} />
      <DiscardSheet {...discardGuard.sheetProps} />
    </SheetPanel>
  );
}
