import { ChallengeLoader } from '@/components/challenge/ChallengeLoader';
import { CheckInScreen } from '@/components/checkIn/CheckInScreen';

export default function CheckInRoute() {
  return <ChallengeLoader screen={CheckInScreen} />;
}
