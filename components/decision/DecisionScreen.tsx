import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { ItemPhoto } from '@/components/challenge/ItemPhoto';
import { Prediction } from '@/components/challenge/Prediction';
import { ReasonQuote } from '@/components/challenge/ReasonQuote';
import { ScoreCard } from '@/components/challenge/ScoreCard';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeaderTitle } from '@/components/ui/Headings';
import { Column, Row, StackingRow } from '@/components/ui/Layout';
import { BackButton } from '@/components/ui/NavigationButtons';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { useChallengeStore } from '@/contexts/StoresContext';
import type { HeldStatus } from '@/domain/challenge';
import { isDecisionDue } from '@/domain/challengeProgress';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useToday';

export function DecisionScreen({ challenge }: ChallengeProps) {
  const { id, title, priceMinorUnits, currency, photoFileName, reason } = challenge;
  const { t } = useTranslation('decision');
  const finishChallenge = useChallengeStore((state) => state.finishChallenge);
  // Evaluated once, so that deciding does not trigger the redirect.
  const [wasDueOnOpen] = useState(isDecisionDue(challenge, useToday()));

  const decideAction = useAsyncAction(async (status: HeldStatus) => {
    await finishChallenge(id, status);
    router.dismissTo('/');
  });

  if (!wasDueOnOpen) return <Redirect href={`/challenge/${id}`} />;

  const footer = (
    <>
      {decideAction.hasFailed && <SaveErrorNotice />}
      <AppText variant="caption" align="center">
        {t('reassurance')}
      </AppText>
      <StackingRow gap="sm" align="stretch">
        <Button
          label={t('buy')}
          variant="secondary"
          onPress={() => decideAction.runAction('bought')}
          isFlexible
        />
        <Button label={t('skip')} onPress={() => decideAction.runAction('skipped')} isFlexible />
      </StackingRow>
    </>
  );

  return (
    <Screen
      header={
        <>
          <BackButton />
          <HeaderTitle title={t('title')} />
          <AppText variant="caption" align="right" numberOfLines={2} isFlexible>
            {title}
          </AppText>
        </>
      }
      footer={footer}
    >
      <ScoreCard challenge={challenge} />
      <Card>
        <Row>
          <ItemPhoto fileName={photoFileName} size={44} />
          <Column isFlexible>
            <Prediction challenge={challenge} />
          </Column>
        </Row>
        <ReasonQuote reason={reason} />
      </Card>
      <Card variant="accent" accessible>
        <Row justify="space-between" isWrapping>
          <Column gap="none" style={{ flexShrink: 1 }}>
            <AppText variant="overline" color="accent">
              {t('saving')}
            </AppText>
            <AppText variant="caption">{title}</AppText>
          </Column>
          <Amount minorUnits={priceMinorUnits} currency={currency} variant="title" color="accent" />
        </Row>
      </Card>
    </Screen>
  );
}
