import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row, StackingRow } from '@/components/ui/Layout';
import { useChallengeStore, useSettingsStore } from '@/contexts/StoresContext';
import { calculateLiveSavings, listTotals } from '@/domain/savings';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

export function SavingsCard() {
  const { t } = useTranslation('home');
  const { formatPrice } = useFormatters();
  const today = useToday();
  const savings = useChallengeStore((state) => state.savings);
  const runningChallenges = useChallengeStore((state) => state.runningChallenges);
  const defaultCurrency = useSettingsStore((state) => state.settings.defaultCurrency);

  const [mainTotal, ...otherTotals] = listTotals(savings, defaultCurrency);
  const liveSavings = calculateLiveSavings(savings, runningChallenges, today);

  return (
    <Card variant="accent">
      <Column gap="none" accessible>
        <AppText variant="overline" color="accent">
          {t('totalSaved')}
        </AppText>
        <Row align="baseline" isWrapping>
          <Amount {...mainTotal} variant="hero" color="accent" />
          {otherTotals.map((total) => (
            <Amount key={total.currency} {...total} color="accent" />
          ))}
        </Row>
      </Column>
      {runningChallenges.length > 0 && (
        <>
          <Divider color="accentBorder" />
          <StackingRow gap="sm" align="flex-start" justify="space-between" accessible>
            <AppText variant="caption">{t('liveSavings')}</AppText>
            <Column gap="none">
              {listTotals(liveSavings, defaultCurrency).map(({ currency, minorUnits }) => (
                <AppText key={currency} variant="captionStrong" color="textSecondary" align="right">
                  {formatPrice(minorUnits, currency)}
                </AppText>
              ))}
            </Column>
          </StackingRow>
        </>
      )}
    </Card>
  );
}
