import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/Headings';
import { spacing } from '@/constants/theme';
import { useChallengeStore } from '@/contexts/StoresContext';
import type { ChallengeWithHistory, FinishedChallengeSummary } from '@/domain/challenge';
import { sortDueFirst } from '@/domain/challengeProgress';
import { useToday } from '@/hooks/useToday';

import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { FinishedChallengeRow } from './FinishedChallengeRow';
import { RunningChallengeCard } from './RunningChallengeCard';

type ListItem =
  { id: string; sectionTitle: string } | ChallengeWithHistory | FinishedChallengeSummary;

// Rows are mounted for the viewport and for two viewport heights on each side of it.
const WINDOW_SIZE = 5;

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  return (
    <View style={styles.item}>
      <ListItemContent item={item} />
    </View>
  );
}

function ListItemContent({ item }: { item: ListItem }) {
  if ('sectionTitle' in item) return <SectionTitle title={item.sectionTitle} />;
  if ('checkIns' in item) return <RunningChallengeCard challenge={item} />;
  return <FinishedChallengeRow challenge={item} />;
}

export function ChallengeList({ header }: { header: ReactElement }) {
  const { t } = useTranslation('home');
  const today = useToday();
  const runningChallenges = useChallengeStore((state) => state.runningChallenges);
  const finishedChallenges = useChallengeStore((state) => state.finishedChallenges);

  function createSection(id: 'running' | 'finished', challenges: ListItem[]): ListItem[] {
    if (challenges.length === 0) return [];
    return [{ id, sectionTitle: t(`sections.${id}`, { total: challenges.length }) }, ...challenges];
  }

  return (
    <FlatList
      data={[
        ...createSection('running', sortDueFirst(runningChallenges, today)),
        ...createSection('finished', finishedChallenges),
      ]}
      renderItem={renderItem}
      ListHeaderComponent={header}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

// A `gap` on the content container would offset the list's virtualisation spacers.
const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  item: { paddingTop: spacing.md },
});
