import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SectionTitle } from '@/components/ui/Headings';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/contexts/StoresContext';
import { useSheetState } from '@/hooks/useSheetState';

export function DataSection() {
  const { t } = useTranslation('settings');
  const deleteAllData = useAppStore((state) => state.deleteAllData);
  const { openSheet, sheetProps } = useSheetState();

  return (
    <>
      <SectionTitle title={t('data')} />
      <ListGroup>
        <ListRow
          label={t('backup')}
          destination="internal"
          onPress={() => router.navigate('/backup')}
        />
        <ListRow label={t('deleteAll.label')} labelColor="danger" onPress={openSheet} />
      </ListGroup>
      <AppText variant="caption" color="textTertiary">
        {t('cloudBackupNotice')}
      </AppText>
      <ConfirmSheet
        {...sheetProps}
        title={t('deleteAll.title')}
        message={t('deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        failureMessage={t('deleteAll.failed')}
        onConfirm={deleteAllData}
      />
    </>
  );
}
