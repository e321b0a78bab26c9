import Hourglass from 'lucide-react-native/icons/hourglass';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Headings';
import { Column, Row } from '@/components/ui/Layout';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDraftStore, useSettingsStore } from '@/contexts/StoresContext';
import { MAX_CONFIDENCE, type NewChallenge } from '@/domain/challenge';
import { parseDraft } from '@/domain/challengeDraft';
import { getDecisionDate } from '@/domain/dayIndex';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { PredictionOption } from './PredictionOption';
import { StepScreen } from './StepScreen';

const CONFIDENCE_VALUES = Array.from({ length: MAX_CONFIDENCE }, (_, offset) => offset + 1);

interface PredictionStepProps {
  onComplete(newChallenge: NewChallenge): Promise<void>;
}

export function PredictionStep({ onComplete }: PredictionStepProps) {
  const { t } = useTranslation(['newChallenge', 'challenge']);
  const language = useSettingsStore((state) => state.settings.language);
  const { draft, updateDraft } = useDraftStore((state) => state);
  const decisionDate = useFormatters().formatDate(getDecisionDate(useToday()), 'monthDay');
  const saveAction = useAsyncAction(onComplete);
  const newChallenge = parseDraft(draft, language);

  return (
    <StepScreen
      title={t('prediction.title')}
      description={t('prediction.description', { date: decisionDate })}
      footer={
        <>
          {saveAction.hasFailed && <SaveErrorNotice />}
          <Button
            label={t('start')}
            isDisabled={newChallenge === null}
            isBusy={saveAction.isPending}
            onPress={() => newChallenge && saveAction.runAction(newChallenge)}
          />
        </>
      }
    >
      <Column role="radiogroup" aria-label={t('prediction.title')}>
        <PredictionOption
          icon={Hourglass}
          label={t('challenge:prediction.hold')}
          description={t('prediction.holdDescription')}
          isSelected={draft.predictedHold === true}
          onPress={() => updateDraft({ predictedHold: true })}
        />
        <PredictionOption
          icon={ShoppingBag}
          label={t('challenge:prediction.giveIn')}
          description={t('prediction.giveInDescription')}
          isSelected={draft.predictedHold === false}
          onPress={() => updateDraft({ predictedHold: false })}
        />
      </Column>
      <SectionTitle title={t('confidence.label')} />
      <SegmentedControl
        label={t('confidence.label')}
        segments={CONFIDENCE_VALUES.map((confidence) => ({
          value: confidence,
          accessibilityLabel: t('challenge:prediction.confidence', { confidence }),
        }))}
        selectedValue={draft.confidence}
        onSelect={(confidence) => updateDraft({ confidence })}
      />
      <Row justify="space-between">
        <AppText variant="caption">{t('confidence.lowest')}</AppText>
        <AppText variant="caption">{t('confidence.highest')}</AppText>
      </Row>
    </StepScreen>
  );
}
