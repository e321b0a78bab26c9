import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { TitledText } from '@/components/ui/TitledText';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/hooks/createStyleHook';

interface PredictionOptionProps {
  icon: LucideIcon;
  label: string;
  description: string;
  isSelected: boolean;
  onPress(): void;
}

export function PredictionOption({
  icon,
  label,
  description,
  isSelected,
  onPress,
}: PredictionOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      accessibilityHint={description}
      onPress={onPress}
    >
      <Card style={isSelected && styles.selected}>
        <Row>
          <Icon icon={icon} size={22} color={isSelected ? 'accent' : 'textSecondary'} />
          <TitledText title={label} caption={description} />
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'accent' : 'chartNeutral'}
          />
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
