import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radii, type Tone, tones } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'neutral' }: PillProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} strokeWidth={2} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.pill },
});
