import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ItemPhoto } from '@/components/challenge/ItemPhoto';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { TitledText } from '@/components/ui/TitledText';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import type { FinishedChallengeSummary } from '@/domain/challenge';
import { useFormatters } from '@/hooks/useFormatters';

interface FinishedChallengeRowProps {
  challenge: FinishedChallengeSummary;
}

export const FinishedChallengeRow = memo(function FinishedChallengeRow({
  challenge: { id, title, priceMinorUnits, currency, photoFileName, status },
}: FinishedChallengeRowProps) {
  const { t } = useTranslation('challenge');
  const price = useFormatters().formatPrice(priceMinorUnits, currency);
  const outcome = t(`outcomeSummary.${status}`, { price });

  return (
    <Touchable label={`${title}, ${outcome}`} onPress={() => router.navigate(`/challenge/${id}`)}>
      <Card style={styles.card}>
        <Row>
          <ItemPhoto fileName={photoFileName} size={44} />
          <TitledText
            title={title}
            maxTitleLineCount={2}
            caption={outcome}
            captionColor={status === 'skipped' ? 'accent' : 'textSecondary'}
          />
          <Icon icon={ChevronRight} size={16} />
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({ card: { padding: spacing.md, borderRadius: radii.control } });
