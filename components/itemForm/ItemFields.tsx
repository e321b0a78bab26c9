import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { useSettingsStore } from '@/contexts/StoresContext';
import { MAX_TITLE_LENGTH } from '@/domain/challenge';
import { createCurrencyChange, createPriceChange } from '@/domain/itemForm';
import { formatPriceInput } from '@/domain/priceInput';

import { CurrencyButton } from './CurrencyButton';
import { PhotoField } from './PhotoField';
import type { ItemFormProps } from './useItemForm';

/** The title, price, currency and photo of an item. */
export function ItemFields({
  form,
  errors,
  titleInputRef,
  priceInputRef,
  photoImport,
  onChange,
}: ItemFormProps) {
  const { t } = useTranslation('itemForm');
  const language = useSettingsStore((state) => state.settings.language);

  return (
    <>
      <TextField
        ref={titleInputRef}
        label={t('title.label')}
        placeholder={t('title.placeholder')}
        value={form.title}
        onChangeText={(title) => onChange({ title })}
        lengthLimit={MAX_TITLE_LENGTH}
        errorMessage={
          errors.title && t(`title.errors.${errors.title}`, { limit: MAX_TITLE_LENGTH })
        }
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => priceInputRef.current?.focus()}
      />
      <TextField
        ref={priceInputRef}
        variant="amount"
        label={t('price.label')}
        placeholder={formatPriceInput(0, language)}
        value={form.priceText}
        onChangeText={(priceText) => onChange(createPriceChange(priceText, language))}
        errorMessage={errors.price && t(`price.errors.${errors.price}`)}
        inputMode="decimal"
        trailingControl={
          <CurrencyButton
            currency={form.currency}
            onSelect={(currency) =>
              onChange(createCurrencyChange(currency, form.priceText, language))
            }
          />
        }
      />
      <PhotoField
        fileName={form.photoFileName}
        photoImport={photoImport}
        onRemove={() => onChange({ photoFileName: null })}
      />
    </>
  );
}
