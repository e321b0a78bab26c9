import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { getYear, type LocalMonth } from '@/domain/stats/localMonth';
import type { ChartPage } from '@/domain/stats/monthlyChart';
import { useFormatters } from '@/hooks/useFormatters';

interface ChartPagerProps {
  page: ChartPage;
  onSelectMonth(month: LocalMonth): void;
}

export function ChartPager({ page, onSelectMonth }: ChartPagerProps) {
  const { firstMonth, lastMonth, previousMonth, nextMonth } = page;
  const { t } = useTranslation('stats');
  const { formatDate } = useFormatters();
  const monthRange = [firstMonth, lastMonth]
    .map((month) => `${formatDate(month, 'shortMonth')}\u00a0${getYear(month)}`)
    .join(' – ');

  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={t('chart.previousPage')}
        isDisabled={!previousMonth}
        onPress={() => previousMonth && onSelectMonth(previousMonth)}
      />
      <AppText variant="caption" align="center" isFlexible>
        {monthRange}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('chart.nextPage')}
        isDisabled={!nextMonth}
        onPress={() => nextMonth && onSelectMonth(nextMonth)}
      />
    </Row>
  );
}
