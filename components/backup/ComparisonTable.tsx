import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { RestorePreview } from '@/stores/backup/restoreActions';

const COUNT_NAMES = ['challenges', 'checkIns', 'photos', 'achievements'] as const;

/** The phone's counts beside the file's. Screen readers and large text get one sentence per row. */
export function ComparisonTable({ preview }: { preview: RestorePreview }) {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();

  const rows = COUNT_NAMES.map((countName) => {
    const cells = {
      label: t(`confirmation.counts.${countName}`),
      current: formatNumber(preview.currentCounts[countName]),
      backup: formatNumber(preview.backupCounts[countName]),
    };
    return { ...cells, sentence: t('confirmation.rowLabel', cells) };
  });

  if (isLargeText) {
    return rows.map(({ label, sentence }) => <AppText key={label}>{sentence}</AppText>);
  }
  return (
    <Column gap="none">
      <Row aria-hidden style={styles.header}>
        <AppText variant="overline" align="right" style={styles.cell}>
          {t('confirmation.current')}
        </AppText>
        <AppText variant="overline" color="accent" align="right" style={styles.cell}>
          {t('confirmation.backup')}
        </AppText>
      </Row>
      {rows.map(({ label, current, backup, sentence }) => (
        <Row key={label} accessible role="group" aria-label={sentence} style={styles.row}>
          <AppText isFlexible>{label}</AppText>
          <AppText variant="figure" color="textTertiary" align="right" style={styles.cell}>
            {current}
          </AppText>
          <AppText variant="figure" color="accent" align="right" style={styles.cell}>
            {backup}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { justifyContent: 'flex-end', paddingBottom: spacing.sm },
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  cell: { minWidth: 68 },
}));
