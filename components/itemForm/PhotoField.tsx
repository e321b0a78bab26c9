import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ItemPhoto } from '@/components/challenge/ItemPhoto';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useColors } from '@/hooks/useColors';
import { useSheetState } from '@/hooks/useSheetState';
import type { PhotoSource } from '@/services/photoPicker';

interface PhotoFieldProps {
  fileName: string | null;
  onChange(fileName: string | null): void;
}

export function PhotoField({ fileName, onChange }: PhotoFieldProps) {
  const { t } = useTranslation(['itemForm', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const { externalLinks, photoPicker, photoStorage } = useServices();
  const { openSheet, closeSheet, sheetProps } = useSheetState();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const pickAction = useAsyncAction(async (source: PhotoSource) => {
    // The sheet closes after the picker, because iOS cannot present during a dismissal.
    const result = await photoPicker.pickPhoto(source).finally(closeSheet);
    setIsCameraDenied(result.status === 'permission_denied');
    if (result.status === 'picked') onChange(await photoStorage.importPhoto(result.temporaryUri));
  });

  function removePhoto(): void {
    closeSheet();
    onChange(null);
  }

  const label = t(fileName ? 'photo.change' : 'photo.add');
  return (
    <>
      <Touchable
        label={label}
        aria-busy={pickAction.isPending}
        onPress={openSheet}
        style={[styles.field, fileName ? styles.filled : styles.empty]}
      >
        {fileName ? <ItemPhoto fileName={fileName} size={64} /> : <Icon icon={ImagePlus} />}
        <AppText color="textSecondary">{label}</AppText>
        {pickAction.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Touchable>
      {pickAction.hasFailed && <Notice message={t('photo.failed')} />}
      {isCameraDenied && (
        <Notice
          message={t('photo.cameraDenied')}
          link={{
            label: t('common:actions.openSystemSettings'),
            onPress: externalLinks.openSystemSettings,
          }}
        />
      )}
      <Sheet {...sheetProps} title={t('photo.title')}>
        <Column gap="sm">
          <Button
            label={t('photo.library')}
            icon={Images}
            variant="secondary"
            onPress={() => pickAction.runAction('library')}
          />
          <Button
            label={t('photo.camera')}
            icon={Camera}
            variant="secondary"
            onPress={() => pickAction.runAction('camera')}
          />
          {fileName !== null && (
            <Button label={t('photo.remove')} variant="text" onPress={removePhoto} />
          )}
        </Column>
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  empty: { justifyContent: 'center', borderStyle: 'dashed', borderColor: colors.chartNeutral },
  filled: { borderColor: colors.border, backgroundColor: colors.surface },
}));
