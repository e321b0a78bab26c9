import { type RefObject, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useSettingsStore } from '@/contexts/StoresContext';
import type { Item } from '@/domain/challenge';
import { type ItemForm, type ItemFormErrors, parseItemForm } from '@/domain/itemForm';

import { type PhotoImport, usePhotoImport } from './usePhotoImport';

export interface ItemFormProps {
  form: ItemForm;
  /** Empty until the first call of `validateItem`. */
  errors: ItemFormErrors;
  titleInputRef: RefObject<TextInput | null>;
  priceInputRef: RefObject<TextInput | null>;
  linkInputRef: RefObject<TextInput | null>;
  /** The form must not be submitted while it is pending. */
  photoImport: PhotoImport;
  onChange(changes: Partial<ItemForm>): void;
}

export function useItemForm(form: ItemForm, onChange: ItemFormProps['onChange']) {
  const language = useSettingsStore((state) => state.settings.language);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const titleInputRef = useRef<TextInput>(null);
  const priceInputRef = useRef<TextInput>(null);
  const linkInputRef = useRef<TextInput>(null);
  const photoImport = usePhotoImport((photoFileName) => onChange({ photoFileName }));
  const { item, errors } = parseItemForm(form, language);

  /** Returns null if a field is invalid. That field takes focus, which scrolls it into view. */
  function validateItem(): Item | null {
    setAreErrorsVisible(true);
    if (errors.title) titleInputRef.current?.focus();
    else if (errors.price) priceInputRef.current?.focus();
    else if (errors.link) linkInputRef.current?.focus();
    return item;
  }

  const formProps: ItemFormProps = {
    form,
    errors: areErrorsVisible ? errors : {},
    titleInputRef,
    priceInputRef,
    linkInputRef,
    photoImport,
    onChange,
  };
  return { formProps, validateItem };
}
