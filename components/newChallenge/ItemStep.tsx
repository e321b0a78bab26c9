import { useTranslation } from 'react-i18next';

import { ItemFields } from '@/components/itemForm/ItemFields';
import { useItemForm } from '@/components/itemForm/useItemForm';
import { LinkImportCard } from '@/components/linkImport/LinkImportCard';
import { Button } from '@/components/ui/Button';
import { useDraftStore } from '@/contexts/StoresContext';

import { StepScreen } from './StepScreen';

export function ItemStep({ onComplete }: { onComplete(): void }) {
  const { t } = useTranslation('newChallenge');
  const { draft, updateDraft } = useDraftStore((state) => state);
  const { formProps, validateItem } = useItemForm(draft, updateDraft);

  function submitStep(): void {
    if (validateItem()) onComplete();
  }

  return (
    <StepScreen
      title={t('item.title')}
      footer={
        <Button
          label={t('continue')}
          isDisabled={formProps.photoImport.isPending}
          onPress={submitStep}
        />
      }
    >
      <LinkImportCard {...formProps} />
      <ItemFields {...formProps} />
    </StepScreen>
  );
}
