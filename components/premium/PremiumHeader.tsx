import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function PremiumHeader({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation('premium');
  const { premiumGradientStart, premiumGradientEnd } = useColors();
  const gradientId = useId();

  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: premiumGradientStart }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={premiumGradientStart} />
              <Stop offset={1} stopColor={premiumGradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <AppText variant="overline" color="onPremium">
        {t('productName')}
      </AppText>
      <AppText role="heading" variant="title" color="onPremium">
        {title}
      </AppText>
      <AppText color="onPremium">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: spacing.xl, borderRadius: radii.card },
});
