import { Redirect, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { ReasonQuote } from '@/components/challenge/ReasonQuote';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScreenTitle } from '@/components/ui/Headings';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { CloseButton } from '@/components/ui/NavigationButtons';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useChallengeStore } from '@/contexts/StoresContext';
import { isMilestoneUnlocked } from '@/domain/challengeProgress';
import { isMilestoneDay, type MilestoneDay } from '@/domain/milestone';
import { useCheckInSequence } from '@/hooks/useCheckInSequence';
import { useToday } from '@/hooks/useToday';

const ICONS = { 3: Zap, 7: Timer, 14: Eye, 21: Scale };

export function MilestoneScreen({ challenge }: ChallengeProps) {
  const day = Number(useLocalSearchParams().day);
  const today = useToday();
  if (!isMilestoneDay(day) || !isMilestoneUnlocked(challenge, day, today)) {
    return <Redirect href={`/challenge/${challenge.id}`} />;
  }
  return <MilestoneNote challenge={challenge} day={day} />;
}

function MilestoneNote({
  challenge: { id, title, reason },
  day,
}: ChallengeProps & { day: MilestoneDay }) {
  const { t } = useTranslation('milestones');
  const { logger } = useServices();
  const markMilestoneViewed = useChallengeStore((state) => state.markMilestoneViewed);
  const { continueSequence } = useCheckInSequence(id);

  useEffect(() => {
    // After a failure the note stays marked as unread.
    markMilestoneViewed(id, day).catch(logger.logError);
  }, [day, id, logger, markMilestoneViewed]);

  return (
    <Screen
      header={
        <Row justify="space-between" isFlexible>
          <Pill label={t('label', { day })} icon={BookOpen} tone="highlight" />
          <CloseButton />
        </Row>
      }
      footer={<Button label={t('done')} onPress={continueSequence} />}
    >
      <IconTile icon={ICONS[day]} size={72} tone="highlight" isRound />
      <ScreenTitle title={t(`notes.${day}.title`)} />
      <Column gap="lg">
        <AppText variant="reading" color="textSecondary">
          {t(`notes.${day}.body`)}
        </AppText>
        <AppText variant="reading">{t(`notes.${day}.question`)}</AppText>
        <Card variant="highlight">
          <AppText variant="overline" color="highlight">
            {t('reason')}
          </AppText>
          <ReasonQuote reason={reason} />
          <AppText variant="caption">{title}</AppText>
        </Card>
      </Column>
    </Screen>
  );
}
