import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/createStyleHook';

/** Keeps the bar visible before the first byte arrives. */
const MIN_WIDTH_PERCENT = 8;

/** `progress` ranges from 0 to 1. */
export function LoadProgressBar({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { width: `${Math.max(percent, MIN_WIDTH_PERCENT)}%` }]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { position: 'absolute', top: -3, left: 0, height: 3, backgroundColor: colors.accent },
}));
