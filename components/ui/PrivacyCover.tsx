import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/hooks/createStyleHook';

import { AppText } from './AppText';
import { Column } from './Layout';

/**
 * Hides its parent's content while the app is inactive, which keeps it out of the app switcher.
 * A native modal draws above the root cover, so each sheet renders its own.
 */
export function PrivacyCover() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appLifecycle } = useServices();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => appLifecycle.addStateListener(setIsAppActive), [appLifecycle]);

  if (isAppActive) return null;
  return (
    <Column align="center" justify="center" style={styles.cover}>
      <AppText variant="title" color="accent">
        {t('appName')}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
