import { ChallengeLoader } from '@/components/challenge/ChallengeLoader';
import { ChallengeDetailScreen } from '@/components/challengeDetail/ChallengeDetailScreen';

export default function ChallengeDetailRoute() {
  return <ChallengeLoader screen={ChallengeDetailScreen} />;
}
