import { useTranslation } from 'react-i18next';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { ItemPhoto } from '@/components/challenge/ItemPhoto';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { isRunningStatus } from '@/domain/challenge';
import { isDecisionDue } from '@/domain/challengeProgress';
import { getDecisionDate } from '@/domain/dayIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

const MAX_LARGE_TITLE_LENGTH = 48;

export function ItemHeader({ challenge }: ChallengeProps) {
  const { title, priceMinorUnits, currency, photoFileName, startDate, status } = challenge;
  const { t } = useTranslation('challengeDetail');
  const { formatDate, formatPrice } = useFormatters();
  const today = useToday();
  const isTitleLong = title.length > MAX_LARGE_TITLE_LENGTH;

  function describeSchedule(): string {
    if (!isRunningStatus(status))
      return t('startedOn', { date: formatDate(startDate, 'shortDate') });
    if (isDecisionDue(challenge, today)) return t('readyToDecide');
    return t('decideOn', { date: formatDate(getDecisionDate(startDate), 'monthDay') });
  }

  return (
    <Row align={isTitleLong ? 'flex-start' : 'center'}>
      <ItemPhoto fileName={photoFileName} size={64} />
      <Column gap="none" isFlexible>
        <AppText role="heading" variant={isTitleLong ? 'figure' : 'heading'}>
          {title}
        </AppText>
        <AppText variant="caption">
          {formatPrice(priceMinorUnits, currency)} · {describeSchedule()}
        </AppText>
      </Column>
    </Row>
  );
}
