export const MILESTONE_DAYS = [3, 7, 14, 21] as const;
export type MilestoneDay = (typeof MILESTONE_DAYS)[number];

export function isMilestoneDay(dayIndex: number | undefined): dayIndex is MilestoneDay {
  return MILESTONE_DAYS.some((day) => day === dayIndex);
}
