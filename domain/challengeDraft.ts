import { MAX_REASON_LENGTH, MAX_TITLE_LENGTH, type NewChallenge } from './challenge';
import type { Currency } from './currency';
import { type ItemForm, parseItemForm } from './itemForm';
import type { Language } from './locale';
import { splitProductUrl } from './productUrl';
import {
  normalizeLine,
  normalizeText,
  type TextErrorCode,
  truncateText,
  validateRequiredText,
} from './textInput';

/** The three steps of New Challenge, as typed. */
export interface ChallengeDraft extends ItemForm {
  reason: string;
  predictedHold: boolean | null;
  confidence: number;
}

const DEFAULT_CONFIDENCE = 3;

// The separator that a shop app puts between a title and its link.
const SURROUNDING_SEPARATORS = /^[\s:|–—-]+|[\s:|(–—-]+$/g;

export function createEmptyDraft(currency: Currency): ChallengeDraft {
  return {
    title: '',
    priceText: '',
    currency,
    linkText: '',
    photoFileName: null,
    reason: '',
    predictedHold: null,
    confidence: DEFAULT_CONFIDENCE,
  };
}

export function isDraftStarted(draft: ChallengeDraft): boolean {
  const texts = [draft.title, draft.priceText, draft.linkText, draft.reason];
  return draft.photoFileName !== null || texts.some((text) => text.trim() !== '');
}

/** Reads text shared from another app: its link, and the remaining text as the title. */
export function parseSharedText(sharedText: string): Pick<ItemForm, 'title' | 'linkText'> {
  const { url, remainingText } = splitProductUrl(sharedText);
  const title = truncateText(normalizeLine(remainingText), MAX_TITLE_LENGTH);
  return { title: title.replace(SURROUNDING_SEPARATORS, ''), linkText: url ?? '' };
}

export function validateReason(reason: string): TextErrorCode | undefined {
  return validateRequiredText(normalizeText(reason), MAX_REASON_LENGTH);
}

/** Returns null if any step is incomplete or invalid. */
export function parseDraft(draft: ChallengeDraft, language: Language): NewChallenge | null {
  const { item } = parseItemForm(draft, language);
  const { reason, predictedHold, confidence } = draft;
  if (item === null || validateReason(reason) || predictedHold === null) return null;
  return { ...item, reason: normalizeText(reason), predictedHold, confidence };
}
