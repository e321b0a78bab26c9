import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

import type { ItemFormProps } from './useItemForm';

interface LinkFieldProps extends ItemFormProps {
  isLabelHidden?: boolean;
}

export function LinkField({ form, errors, linkInputRef, onChange, isLabelHidden }: LinkFieldProps) {
  const { t } = useTranslation('itemForm');
  return (
    <TextField
      ref={linkInputRef}
      label={t('link.label')}
      isLabelHidden={isLabelHidden}
      icon={Link}
      placeholder={t('link.placeholder')}
      value={form.linkText}
      onChangeText={(linkText) => onChange({ linkText })}
      errorMessage={errors.link && t(`link.errors.${errors.link}`)}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
