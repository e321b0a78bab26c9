import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { SectionTitle } from '@/components/ui/Headings';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSettingsStore } from '@/contexts/StoresContext';
import { LANGUAGES } from '@/domain/locale';
import { useSheetState } from '@/hooks/useSheetState';

export function PreferenceSection() {
  const { t } = useTranslation('settings');
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const languageSheet = useSheetState();
  const currencySheet = useSheetState();

  return (
    <>
      <SectionTitle title={t('preferences')} />
      <ListGroup>
        <ListRow
          label={t('language')}
          value={t(`languageNames.${settings.language}`)}
          destination="internal"
          onPress={languageSheet.openSheet}
        />
        <ListRow
          label={t('defaultCurrency')}
          value={settings.defaultCurrency}
          destination="internal"
          onPress={currencySheet.openSheet}
        />
      </ListGroup>
      <ChoiceSheet
        {...languageSheet.sheetProps}
        title={t('language')}
        choices={LANGUAGES.map((value) => ({ value, label: t(`languageNames.${value}`) }))}
        selectedValue={settings.language}
        onSelect={(language) => updateSettings({ language })}
      />
      <CurrencySheet
        {...currencySheet.sheetProps}
        title={t('defaultCurrency')}
        selectedValue={settings.defaultCurrency}
        onSelect={(defaultCurrency) => updateSettings({ defaultCurrency })}
      />
    </>
  );
}
