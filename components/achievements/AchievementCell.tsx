import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { AchievementProgress } from '@/domain/achievementProgress';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Badge } from './Badge';
import { useAchievementText } from './useAchievementText';

interface AchievementCellProps {
  achievement: AchievementProgress;
  onPress(): void;
}

/** Takes a third of a wrapping row, or all of it at large text sizes. */
export function AchievementCell({ achievement, onPress }: AchievementCellProps) {
  const { title, shortStatus, status } = useAchievementText(achievement);
  const isLargeText = useIsLargeText();
  const textAlign = isLargeText ? undefined : 'center';

  return (
    <Touchable
      label={`${title}, ${status}`}
      onPress={onPress}
      style={isLargeText ? styles.listCell : styles.gridCell}
    >
      <Badge achievement={achievement} size={72} />
      <Column gap="none" isFlexible={isLargeText} style={styles.text}>
        <AppText
          variant="captionStrong"
          color={achievement.unlockDate ? 'textPrimary' : 'textSecondary'}
          align={textAlign}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textTertiary" align={textAlign}>
          {shortStatus}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gridCell: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  listCell: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  text: { maxWidth: '100%' },
  // Inter's tabular figures also widen the hyphen in "7-day streak".
  title: { fontVariant: ['proportional-nums'] },
});
