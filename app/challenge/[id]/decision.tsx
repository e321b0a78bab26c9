import { ChallengeLoader } from '@/components/challenge/ChallengeLoader';
import { DecisionScreen } from '@/components/decision/DecisionScreen';

export default function DecisionRoute() {
  return <ChallengeLoader screen={DecisionScreen} />;
}
