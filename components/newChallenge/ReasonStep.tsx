import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useDraftStore } from '@/contexts/StoresContext';
import { MAX_REASON_LENGTH } from '@/domain/challenge';
import { validateReason } from '@/domain/challengeDraft';

import { StepScreen } from './StepScreen';

export function ReasonStep({ onComplete }: { onComplete(): void }) {
  const { t } = useTranslation('newChallenge');
  const { draft, updateDraft } = useDraftStore((state) => state);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const errorCode = validateReason(draft.reason);
  const errorMessage = errorCode && t(`reason.errors.${errorCode}`, { limit: MAX_REASON_LENGTH });

  function submitStep(): void {
    if (errorCode) setIsErrorVisible(true);
    else onComplete();
  }

  return (
    <StepScreen
      title={t('reason.title')}
      description={t('reason.description')}
      footer={<Button label={t('continue')} onPress={submitStep} />}
    >
      <TextField
        variant="multiline"
        label={t('reason.title')}
        isLabelHidden
        placeholder={t('reason.placeholder')}
        value={draft.reason}
        onChangeText={(reason) => updateDraft({ reason })}
        lengthLimit={MAX_REASON_LENGTH}
        errorMessage={isErrorVisible ? errorMessage : undefined}
        autoFocus
      />
    </StepScreen>
  );
}
