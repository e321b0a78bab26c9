import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { resolveBrowserAddress } from '@/domain/browserAddress';
import { getDisplayHost } from '@/domain/productUrl';

interface AddressFieldProps {
  /** Absent on the start page. */
  url?: string;
  onSubmit(url: string): void;
}

/** Shows the host of `url`. Focus empties it for a new address or search. */
export function AddressField({ url, onSubmit }: AddressFieldProps) {
  const { t } = useTranslation('browser');
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(text: string | null): void {
    setEditedText(text);
    setIsInvalid(false);
  }

  function submitAddress(): void {
    if (!editedText?.trim()) return;
    const resolvedUrl = resolveBrowserAddress(editedText);
    if (resolvedUrl === null) return setIsInvalid(true);
    changeText(null);
    Keyboard.dismiss();
    onSubmit(resolvedUrl);
  }

  return (
    <Column isFlexible>
      <TextField
        label={t('address.label')}
        isLabelHidden
        icon={url && editedText === null ? undefined : Search}
        placeholder={t('address.placeholder')}
        value={editedText ?? (url ? getDisplayHost(url) : '')}
        errorMessage={isInvalid ? t('address.invalid') : undefined}
        onChangeText={changeText}
        onFocus={() => setEditedText(editedText ?? '')}
        onBlur={() => url && changeText(null)}
        onSubmitEditing={submitAddress}
        submitBehavior="submit"
        // The URL keyboard has no space bar on iOS.
        inputMode="search"
        returnKeyType="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Column>
  );
}
