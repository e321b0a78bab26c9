import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sailboat from 'lucide-react-native/icons/sailboat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Telescope from 'lucide-react-native/icons/telescope';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Trees from 'lucide-react-native/icons/trees';
import Vault from 'lucide-react-native/icons/vault';
import Wallet from 'lucide-react-native/icons/wallet';

import type { AchievementCode } from '@/domain/achievements';

export const ACHIEVEMENT_ICONS: Record<AchievementCode, LucideIcon> = {
  savings_50: Coins,
  savings_100: Wallet,
  savings_250: HandCoins,
  savings_500: PiggyBank,
  savings_1000: Banknote,
  savings_2500: Landmark,
  savings_5000: Vault,
  savings_10000: Gem,
  streak_3: Sprout,
  streak_7: Leaf,
  streak_14: Flower2,
  streak_21: TreeDeciduous,
  streak_30: Trees,
  streak_60: Mountain,
  streak_100: Sun,
  count_1: Flag,
  count_3: Footprints,
  count_5: Signpost,
  count_10: Compass,
  count_25: Sailboat,
  count_50: Telescope,
  hold_1: Hourglass,
  hold_3: Anchor,
  hold_5: ShieldCheck,
  hold_10: Medal,
  hold_25: Crown,
};
