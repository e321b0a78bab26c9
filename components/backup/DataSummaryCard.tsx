import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Column, Row, StackingRow } from '@/components/ui/Layout';
import { useChallengeStore } from '@/contexts/StoresContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Shows what the phone holds, and that no cloud backup includes it. */
export function DataSummaryCard() {
  const { t } = useTranslation('backup');
  const runningChallenges = useChallengeStore((state) => state.runningChallenges);
  const finishedChallenges = useChallengeStore((state) => state.finishedChallenges);
  const challenges = [...runningChallenges, ...finishedChallenges];
  const isEmpty = challenges.length === 0;
  const photoCount = challenges.filter(({ photoFileName }) => photoFileName !== null).length;

  return (
    <Card variant="accent">
      <Column>
        <Row gap="sm">
          <Icon icon={CloudOff} size={16} color="accent" />
          <AppText role="heading" variant="overline" color="accent">
            {t('summary.title')}
          </AppText>
        </Row>
        {isEmpty ? (
          <AppText variant="heading">{t('summary.empty.title')}</AppText>
        ) : (
          <>
            <StackingRow align="flex-start">
              <LabelledCount label={t('summary.running')} count={runningChallenges.length} />
              <LabelledCount
                label={t('summary.finished', { count: finishedChallenges.length })}
                count={finishedChallenges.length}
              />
              <LabelledCount
                label={t('summary.photos', { count: photoCount })}
                count={photoCount}
              />
            </StackingRow>
            <Divider color="accentBorder" />
          </>
        )}
        <AppText variant="caption">
          {t(isEmpty ? 'summary.empty.message' : 'summary.message')}
        </AppText>
      </Column>
    </Card>
  );
}

function LabelledCount({ label, count }: { label: string; count: number }) {
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="none" accessible isFlexible={!isLargeText}>
      <AppText variant="title" color="accent">
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </Column>
  );
}
