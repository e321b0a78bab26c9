import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import type { AchievementProgress } from '@/domain/achievementProgress';

import { Badge } from './Badge';
import { useAchievementText } from './useAchievementText';

interface AchievementSheetProps extends Pick<SheetProps, 'isOpen' | 'onRequestClose'> {
  achievement: AchievementProgress;
}

export function AchievementSheet({ achievement, ...sheetProps }: AchievementSheetProps) {
  const { t } = useTranslation('achievements');
  const { title, description, status } = useAchievementText(achievement);

  return (
    <Sheet {...sheetProps} title={title}>
      <Column gap="lg" align="center" style={styles.content}>
        <Badge achievement={achievement} size={120} />
        <Column gap="xs">
          <AppText variant="reading" align="center">
            {description}
          </AppText>
          <AppText variant="caption" align="center">
            {t(`kinds.${achievement.kind}.rule`)}
          </AppText>
        </Column>
        {achievement.unlockDate ? (
          <Pill label={status} icon={Check} tone="highlight" />
        ) : (
          <Pill label={status} icon={Lock} />
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
