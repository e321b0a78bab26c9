import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { maxFontScales, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';

const TABS = [
  { routeName: 'index', icon: House },
  { routeName: 'stats', icon: ChartColumn },
  { routeName: 'achievements', icon: Award },
  { routeName: 'settings', icon: Settings },
] as const;

// iOS has no trait for `tab` or `tablist`: VoiceOver expects buttons inside a `tabbar`.
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessibilityRole={ROLES.bar} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textTertiary';
        const label = t(`tabs.${routeName}`);
        return (
          <Touchable
            key={routeName}
            role={ROLES.tab}
            aria-selected={isSelected}
            label={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} size={23} color={color} strokeWidth={isSelected ? 2.25 : 1.5} />
            <AppText
              variant={isSelected ? 'smallStrong' : 'small'}
              color={color}
              maxFontSizeMultiplier={maxFontScales.tabLabel}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
}));
