import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { sizes } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { MAX_DESIRE } from '@/domain/challenge';

import { SliderTrack, THUMB_SIZE } from './SliderTrack';

function getDesireLevel(desire: number) {
  if (desire === 0) return 'none';
  if (desire <= 2) return 'low';
  if (desire <= 4) return 'occasional';
  if (desire <= 6) return 'moderate';
  return desire <= 8 ? 'high' : 'highest';
}

interface DesireSliderProps {
  desire: number;
  onChange(desire: number): void;
}

export function DesireSlider({ desire, onChange }: DesireSliderProps) {
  const { t } = useTranslation('checkIn');
  const { haptics } = useServices();
  const levelText = t(`levels.${getDesireLevel(desire)}`);

  function selectValue(value: number): void {
    const selectedDesire = Math.min(Math.max(Math.round(value), 0), MAX_DESIRE);
    if (selectedDesire === desire) return;
    haptics.playSelection();
    onChange(selectedDesire);
  }

  return (
    <Column
      gap="xs"
      accessible
      accessibilityRole="adjustable"
      aria-label={t('question')}
      aria-valuemin={0}
      aria-valuemax={MAX_DESIRE}
      aria-valuenow={desire}
      aria-valuetext={`${desire}, ${levelText}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        selectValue(actionName === 'increment' ? desire + 1 : desire - 1)
      }
    >
      <Column gap="none" align="center">
        <AppText variant="display">{desire}</AppText>
        <AppText variant="caption">{levelText}</AppText>
      </Column>
      <Column aria-hidden justify="center">
        <SliderTrack desire={desire} />
        {/* The native slider handles touches. It is transparent: its track cannot be styled. */}
        <Slider
          value={desire}
          maximumValue={MAX_DESIRE}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onValueChange={selectValue}
          style={{ height: sizes.touchTarget }}
        />
      </Column>
      <Row justify="space-between">
        <AppText variant="caption">0 · {t('levels.none')}</AppText>
        <AppText variant="caption" align="right">
          {t('levels.highest')} · {MAX_DESIRE}
        </AppText>
      </Row>
    </Column>
  );
}
