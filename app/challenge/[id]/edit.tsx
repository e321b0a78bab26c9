import { ChallengeLoader } from '@/components/challenge/ChallengeLoader';
import { EditItemScreen } from '@/components/itemForm/EditItemScreen';

export default function EditItemRoute() {
  return <ChallengeLoader screen={EditItemScreen} />;
}
