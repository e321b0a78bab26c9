import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ScreenTitle } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';

import { DataSection } from './DataSection';
import { PreferenceSection } from './PreferenceSection';
import { PremiumSection } from './PremiumSection';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useServices();
  return (
    <Screen>
      <ScreenTitle title={t('title')} />
      <ReminderSection />
      <PreferenceSection />
      <PremiumSection />
      <DataSection />
      <AppText variant="caption" color="textTertiary" align="center">
        {t('version', { version: deviceInfo.getAppVersion() })}
      </AppText>
    </Screen>
  );
}
