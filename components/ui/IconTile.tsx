import type { LucideIcon } from 'lucide-react-native';

import { radii, type Tone, tones } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: LucideIcon;
  size: number;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({ icon, size, tone = 'neutral', isRound }: IconTileProps) {
  const colors = useColors();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.pill : radii.control,
    backgroundColor: colors[tones[tone].background],
  };
  return (
    <Column align="center" justify="center" style={tileStyle}>
      <Icon icon={icon} size={Math.round(size * 0.44)} color={tones[tone].foreground} />
    </Column>
  );
}
