import { ChallengeLoader } from '@/components/challenge/ChallengeLoader';
import { MilestoneScreen } from '@/components/milestone/MilestoneScreen';

export default function MilestoneRoute() {
  return <ChallengeLoader screen={MilestoneScreen} />;
}
