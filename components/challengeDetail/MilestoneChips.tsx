import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable, touchTargetStyle } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { isMilestoneUnlocked } from '@/domain/challengeProgress';
import { MILESTONE_DAYS, type MilestoneDay } from '@/domain/milestone';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useToday } from '@/hooks/useToday';

export function MilestoneChips({ challenge }: ChallengeProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" isWrapping style={styles.chips}>
      {MILESTONE_DAYS.map((day) => (
        <MilestoneChip key={day} challenge={challenge} day={day} />
      ))}
    </Row>
  );
}

function MilestoneChip({ challenge, day }: ChallengeProps & { day: MilestoneDay }) {
  const { t } = useTranslation('milestones');
  const styles = useStyles();
  const today = useToday();

  if (!isMilestoneUnlocked(challenge, day, today)) {
    return (
      <View accessible role="img" aria-label={t('lockedLabel', { day })} style={touchTargetStyle}>
        <Pill label={String(day)} icon={Lock} />
      </View>
    );
  }

  const isUnread = !challenge.viewedMilestoneDays.includes(day);
  return (
    <Touchable
      label={t(isUnread ? 'unreadLabel' : 'label', { day })}
      onPress={() => router.navigate(`/challenge/${challenge.id}/milestone/${day}`)}
      style={touchTargetStyle}
    >
      <View>
        <Pill label={t('label', { day })} icon={BookOpen} tone="highlight" />
        {isUnread && <View style={styles.unreadDot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chips: { marginVertical: -spacing.sm },
  unreadDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.highlight,
  },
}));
