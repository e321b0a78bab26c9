import { AppText } from '@/components/ui/AppText';
import { Column, StackingRow } from '@/components/ui/Layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface RateHeaderProps {
  title: string;
  summary: string;
  /** From 0 to 1. */
  ratio: number;
}

export function RateHeader({ title, summary, ratio }: RateHeaderProps) {
  const { formatPercent } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <StackingRow gap="sm" accessible>
      <Column gap="none" isFlexible={!isLargeText}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText variant="caption">{summary}</AppText>
      </Column>
      <AppText variant="hero">{formatPercent(ratio)}</AppText>
    </StackingRow>
  );
}
