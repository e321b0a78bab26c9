import { MAX_PRICE_MINOR_UNITS } from './challenge';
import { type Currency, isCurrency } from './currency';
import type { ItemForm } from './itemForm';
import type { Language } from './locale';
import { formatPriceInput } from './priceInput';
import type { ProductDetails } from './productPage/parseProductPage';

/** `priceText` and `currency` are present together or not at all. */
export type ImportedFields = Partial<Omit<ItemForm, 'linkText'>>;

export type ProductErrorCode =
  'no_product' | 'unknown_currency' | 'unsupported_currency' | 'price_too_large';

export interface MappedProduct {
  fields: ImportedFields;
  errorCode?: ProductErrorCode;
}

function mapPrice(
  { priceMinorUnits, currency }: ProductDetails,
  language: Language,
): MappedProduct {
  if (priceMinorUnits === undefined) return { fields: {} };
  if (currency === undefined) return { fields: {}, errorCode: 'unknown_currency' };
  if (!isCurrency(currency)) return { fields: {}, errorCode: 'unsupported_currency' };
  if (priceMinorUnits > MAX_PRICE_MINOR_UNITS) return { fields: {}, errorCode: 'price_too_large' };
  return { fields: { priceText: formatPriceInput(priceMinorUnits, language), currency } };
}

/** Returns the title and price as form values. `errorCode` says why a value was left out. */
export function mapProductToFields(product: ProductDetails, language: Language): MappedProduct {
  if (Object.keys(product).length === 0) return { fields: {}, errorCode: 'no_product' };
  const { fields, errorCode } = mapPrice(product, language);
  return { fields: { ...(product.title && { title: product.title }), ...fields }, errorCode };
}

/**
 * Returns `changes` without the fields in which `form` differs from `baseline`. The amount and its
 * currency count as one field, so that neither can relabel the other.
 */
export function omitEditedFields(
  changes: ImportedFields,
  baseline: ImportedFields,
  form: ItemForm,
): ImportedFields {
  const remainingChanges = { ...changes };
  if (form.title !== baseline.title) delete remainingChanges.title;
  if (form.photoFileName !== baseline.photoFileName) delete remainingChanges.photoFileName;
  if (form.priceText !== baseline.priceText || form.currency !== baseline.currency) {
    delete remainingChanges.priceText;
    delete remainingChanges.currency;
  }
  return remainingChanges;
}

/** Returns the changes that empty each field of `form` that still holds its imported value. */
export function clearImportedFields(
  importedFields: ImportedFields,
  form: ItemForm,
  defaultCurrency: Currency,
): ImportedFields {
  const emptyFields = { title: '', priceText: '', currency: defaultCurrency, photoFileName: null };
  return omitEditedFields(emptyFields, importedFields, form);
}
