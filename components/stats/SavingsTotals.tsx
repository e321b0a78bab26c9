import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { radii, spacing } from '@/constants/theme';
import { useSettingsStore } from '@/contexts/StoresContext';
import { type CurrencyTotals, listTotals } from '@/domain/savings';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const TILE_GAP = spacing.md;

/** Two tiles share a row. A long amount or a large text size gives a tile the whole row. */
export function SavingsTotals({ savings }: { savings: CurrencyTotals }) {
  const { t } = useTranslation('stats');
  const defaultCurrency = useSettingsStore((state) => state.settings.defaultCurrency);
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const minWidth = Math.floor(useIsLargeText() ? rowWidth : (rowWidth - TILE_GAP) / 2);

  return (
    <Row align="stretch" isWrapping style={styles.tiles}>
      {listTotals(savings, defaultCurrency).map((total) => (
        <Card key={total.currency} variant="accent" accessible style={[styles.tile, { minWidth }]}>
          <Amount {...total} variant="heading" color="accent" />
          <AppText variant="caption" align="center">
            {t(`savedIn.${total.currency}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { rowGap: TILE_GAP, columnGap: TILE_GAP },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});
