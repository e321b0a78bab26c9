import { View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { MAX_DESIRE } from '@/domain/challenge';
import type { ChallengeDay } from '@/domain/challengeProgress';
import { createStyleHook } from '@/hooks/createStyleHook';

interface AnswerChartProps {
  days: readonly ChallengeDay[];
  height: number;
  /** The spoken summary. */
  label: string;
}

const UNANSWERED_BAR_HEIGHT = 3;
/** An answer of 0 stays taller than an unanswered day. */
const ZERO_ANSWER_BAR_HEIGHT = 5;

function calculateBarHeight({ state, desire }: ChallengeDay, chartHeight: number): number {
  if (state === 'due') return chartHeight;
  if (desire === null) return UNANSWERED_BAR_HEIGHT;
  return ZERO_ANSWER_BAR_HEIGHT + ((chartHeight - ZERO_ANSWER_BAR_HEIGHT) * desire) / MAX_DESIRE;
}

export function AnswerChart({ days, height, label }: AnswerChartProps) {
  const styles = useStyles();
  return (
    <FadeIn
      accessible
      role="img"
      aria-label={label}
      effect="grow"
      style={[styles.chart, { height }]}
    >
      {days.map((day) => (
        <View
          key={day.dayIndex}
          style={[
            styles.bar,
            day.state === 'answered' && (day.isCurrent ? styles.currentAnswer : styles.answer),
            day.state === 'due' && styles.due,
            { height: calculateBarHeight(day, height) },
          ]}
        />
      ))}
    </FadeIn>
  );
}

const useStyles = createStyleHook((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  bar: { width: '2.4%', borderRadius: 3, backgroundColor: colors.border },
  answer: { backgroundColor: colors.chartNeutral },
  currentAnswer: { backgroundColor: colors.accent },
  due: { borderWidth: 1, borderColor: colors.accent, backgroundColor: 'transparent' },
}));
