import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionTitle } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import type { AchievementProgress } from '@/domain/achievementProgress';
import { ACHIEVEMENT_KINDS, type AchievementCode } from '@/domain/achievements';
import { useSheetState } from '@/hooks/useSheetState';

import { AchievementCell } from './AchievementCell';
import { AchievementSheet } from './AchievementSheet';

interface AchievementGridProps {
  achievements: readonly AchievementProgress[];
}

export function AchievementGrid({ achievements }: AchievementGridProps) {
  const { t } = useTranslation('achievements');
  const { openSheet, sheetProps } = useSheetState();
  // The selection remains after closing, so that the sheet keeps its content while it animates out.
  const [selectedCode, setSelectedCode] = useState<AchievementCode>();
  const selectedAchievement = achievements.find(({ code }) => code === selectedCode);

  function openDetails(code: AchievementCode): void {
    setSelectedCode(code);
    openSheet();
  }

  return (
    <>
      {ACHIEVEMENT_KINDS.map((kind) => (
        <Fragment key={kind}>
          <SectionTitle title={t(`kinds.${kind}.title`)} />
          <Row gap="none" align="flex-start" isWrapping style={styles.grid}>
            {achievements
              .filter((achievement) => achievement.kind === kind)
              .map((achievement) => (
                <AchievementCell
                  key={achievement.code}
                  achievement={achievement}
                  onPress={() => openDetails(achievement.code)}
                />
              ))}
          </Row>
        </Fragment>
      ))}
      {selectedAchievement && (
        <AchievementSheet {...sheetProps} achievement={selectedAchievement} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Extending into the screen margin keeps adjacent titles apart at 320 pt.
  grid: { rowGap: spacing.lg, marginHorizontal: -spacing.md },
});
