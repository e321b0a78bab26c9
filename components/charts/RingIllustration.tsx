import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CHALLENGE_DAY_COUNT } from '@/domain/challenge';

import { DayRing, type RingDay } from './DayRing';

const ILLUSTRATED_DAY_INDEX = 8;
const SIZE = 136;
/** Below this, the picture would push the empty state's button off the screen. */
const MIN_WINDOW_HEIGHT = 660;

const ILLUSTRATED_DAYS = Array.from({ length: CHALLENGE_DAY_COUNT }, (_, offset): RingDay => ({
  dayIndex: offset + 1,
  state: offset < ILLUSTRATED_DAY_INDEX ? 'answered' : 'upcoming',
  isCurrent: offset + 1 === ILLUSTRATED_DAY_INDEX,
}));

/** The picture of an empty state: a decorative day ring around `icon`. */
export function RingIllustration({ icon }: { icon: LucideIcon }) {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <DayRing days={ILLUSTRATED_DAYS} size={SIZE}>
      <Icon icon={icon} size={38} strokeWidth={1.25} />
    </DayRing>
  );
}
