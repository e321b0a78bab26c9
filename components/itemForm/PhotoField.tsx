import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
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
import { useColors } from '@/hooks/useColors';
import { useSheetState } from '@/hooks/useSheetState';
import type { PhotoSource } from '@/services/photoPicker';

import type { PhotoImport } from './usePhotoImport';

interface PhotoFieldProps {
  fileName: string | null;
  photoImport: PhotoImport;
  onRemove(): void;
}

export function PhotoField({ fileName, photoImport, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation(['itemForm', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const { externalLinks } = useServices();
  const { openSheet, closeSheet, sheetProps } = useSheetState();
  const selectedSourceRef = useRef<PhotoSource>(null);

  function selectSource(source: PhotoSource): void {
    selectedSourceRef.current = source;
    closeSheet();
  }

  // The picker opens after the sheet has closed, because both are native modals on iOS.
  function openSelectedPicker(): void {
    if (selectedSourceRef.current) void photoImport.runAction(selectedSourceRef.current);
    selectedSourceRef.current = null;
  }

  function removePhoto(): void {
    closeSheet();
    onRemove();
  }

  const label = t(fileName ? 'photo.change' : 'photo.add');
  return (
    <>
      <Touchable
        label={label}
        aria-busy={photoImport.isPending}
        onPress={openSheet}
        style={[styles.field, fileName ? styles.filled : styles.empty]}
      >
        {fileName ? <ItemPhoto fileName={fileName} size={64} /> : <Icon icon={ImagePlus} />}
        <AppText color="textSecondary">{label}</AppText>
        {photoImport.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Touchable>
      {photoImport.hasFailed && <Notice message={t('photo.failed')} />}
      {photoImport.isCameraDenied && (
        <Notice
          message={t('photo.cameraDenied')}
          link={{
            label: t('common:actions.openSystemSettings'),
            onPress: externalLinks.openSystemSettings,
          }}
        />
      )}
      <Sheet {...sheetProps} title={t('photo.title')} onClosed={openSelectedPicker}>
        <Column gap="sm">
          <Button
            label={t('photo.library')}
            icon={Images}
            variant="secondary"
            onPress={() => selectSource('library')}
          />
          <Button
            label={t('photo.camera')}
            icon={Camera}
            variant="secondary"
            onPress={() => selectSource('camera')}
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
