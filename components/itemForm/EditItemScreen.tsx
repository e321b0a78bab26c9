import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import type { ChallengeProps } from '@/components/challenge/ChallengeLoader';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { HeaderTitle } from '@/components/ui/Headings';
import { CloseButton } from '@/components/ui/NavigationButtons';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { useChallengeStore, useSettingsStore } from '@/contexts/StoresContext';
import { createItemForm } from '@/domain/itemForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnsavedPhotoCleanup } from '@/hooks/useUnsavedPhotoCleanup';

import { ItemFields } from './ItemFields';
import { LinkField } from './LinkField';
import { useItemForm } from './useItemForm';

export function EditItemScreen({ challenge }: ChallengeProps) {
  const { t } = useTranslation(['itemForm', 'common']);
  const language = useSettingsStore((state) => state.settings.language);
  const updateItem = useChallengeStore((state) => state.updateItem);
  const storedForm = createItemForm(challenge, language);
  const [form, setForm] = useState(storedForm);
  const { formProps, validateItem } = useItemForm(form, (changes) =>
    setForm((currentForm) => ({ ...currentForm, ...changes })),
  );
  const discardGuard = useDiscardGuard(!shallow(form, storedForm));
  useUnsavedPhotoCleanup(form.photoFileName);

  const saveAction = useAsyncAction(async () => {
    const item = validateItem();
    if (!item) return;
    await updateItem(challenge, item);
    discardGuard.allowExit();
    router.back();
  });

  return (
    <Screen
      header={
        <>
          <CloseButton />
          <HeaderTitle title={t('editTitle')} />
        </>
      }
      footer={
        <>
          {saveAction.hasFailed && <SaveErrorNotice />}
          <Button
            label={t('common:actions.save')}
            isDisabled={formProps.photoImport.isPending}
            isBusy={saveAction.isPending}
            onPress={saveAction.runAction}
          />
        </>
      }
    >
      <ItemFields {...formProps} />
      <LinkField {...formProps} />
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
