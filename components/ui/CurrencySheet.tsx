import { useTranslation } from 'react-i18next';

import { CURRENCIES, type Currency } from '@/domain/currency';

import { ChoiceSheet, type ChoiceSheetProps } from './ChoiceSheet';

export function CurrencySheet(props: Omit<ChoiceSheetProps<Currency>, 'choices'>) {
  const { t } = useTranslation();
  const choices = CURRENCIES.map((currency) => ({
    value: currency,
    label: t(`currencies.${currency}`),
    detail: currency,
  }));
  return <ChoiceSheet {...props} choices={choices} />;
}
