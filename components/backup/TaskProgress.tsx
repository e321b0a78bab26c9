import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

export function TaskProgress({ label, ratio }: { label: string; ratio: number }) {
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const percentage = Math.round(ratio * 100);
  useAnnouncement(label);

  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <Row>
        <AppText variant="caption" isFlexible>
          {label}
        </AppText>
        <AppText variant="captionStrong">{formatPercent(ratio)}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { paddingBottom: spacing.sm },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
