import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDraftStarted } from '@/domain/challengeDraft';
import { type ItemForm, type LinkErrorCode, parseLinkInput } from '@/domain/itemForm';
import {
  clearImportedFields,
  type ImportedFields,
  mapProductToFields,
  omitEditedFields,
  type ProductErrorCode,
} from '@/domain/linkImport';
import { getAcceptLanguage } from '@/domain/locale';
import { parseProductPage } from '@/domain/productPage/parseProductPage';
import type { WebPage } from '@/domain/webPage';
import type { TransferErrorCode, TransferOptions } from '@/services/httpTransfer';
import type { Services } from '@/services/services';

import type { DraftState } from './draftStore';
import { deleteUnreferencedPhotos } from './photoCleanup';
import { downloadPhoto, type PhotoDownloadResult, type PhotoErrorCode } from './photoDownload';
import type { SettingsState } from './settingsStore';

/** Two frames, in which the reading state is drawn before the parser blocks the thread. */
const PARSE_DELAY_MS = 34;

export type ImportErrorCode =
  Exclude<TransferErrorCode, 'cancelled'> | ProductErrorCode | PhotoErrorCode;

export type ImportProgress =
  | { status: 'idle' | 'reading_page' | 'saving_photo' | 'complete' | 'missing_link' }
  | { status: 'invalid_link'; errorCode: LinkErrorCode }
  | { status: 'incomplete'; errorCode?: ImportErrorCode; pageCurrency?: string };

/** Fills the draft from a product page. One import runs at a time, and none rejects. */
export interface LinkImportState {
  progress: ImportProgress;
  /** Fetches the draft's link. */
  importLink(): Promise<void>;
  /** Imports a page that the browser has loaded, and makes its address the draft's link. */
  importPage(page: WebPage): Promise<void>;
  /** Stops the running import, or dismisses the last one's result. Filled fields stay. */
  cancelImport(): void;
}

interface Dependencies {
  draft: StoreApi<DraftState>;
  settings: StoreApi<SettingsState>;
}

interface ImportRun {
  /** The form when the import began. A field that differs from it has been edited since. */
  baseline: ItemForm;
  options: TransferOptions;
}

export function createLinkImportStore(services: Services, stores: Dependencies) {
  const { setStepIndex, updateDraft } = stores.draft.getState();
  const getForm = () => stores.draft.getState().draft;
  const getSettings = () => stores.settings.getState().settings;
  let controller = new AbortController();
  let lastImport: { url?: string; fields: ImportedFields } = { fields: {} };

  function setProgress(progress: ImportProgress): void {
    store.setState({ progress });
  }

  function cancelImport(): void {
    controller.abort();
    setProgress({ status: 'idle' });
  }

  function beginImport(url: string): ImportRun {
    const { defaultCurrency, language } = getSettings();
    if (url !== lastImport.url) {
      updateDraft(clearImportedFields(lastImport.fields, getForm(), defaultCurrency));
      lastImport = { url, fields: {} };
    }
    controller.abort();
    controller = new AbortController();
    setProgress({ status: 'reading_page' });
    const acceptLanguage = getAcceptLanguage(language, services.deviceInfo.getLocale());
    return { baseline: getForm(), options: { acceptLanguage, signal: controller.signal } };
  }

  function applyFields(fields: ImportedFields, baseline: ItemForm): void {
    const changes = omitEditedFields(fields, baseline, getForm());
    lastImport.fields = { ...lastImport.fields, ...changes };
    updateDraft(changes);
  }

  async function applyPhoto(imageUrl: string, { baseline, options }: ImportRun) {
    const photo = await downloadPhoto(services, imageUrl, options);
    const photoFileName = photo.fileName;
    if (!photoFileName) return photo;
    if (!options.signal.aborted) applyFields({ photoFileName }, baseline);
    if (getForm().photoFileName !== photoFileName) {
      await deleteUnreferencedPhotos(services, [photoFileName]);
    }
    return photo;
  }

  async function applyPage({ html, url }: WebPage, run: ImportRun): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, PARSE_DELAY_MS));
    if (run.options.signal.aborted) return;
    const product = parseProductPage(html, url);
    const { fields, errorCode } = mapProductToFields(product, getSettings().language);
    applyFields(fields, run.baseline);

    let photo: PhotoDownloadResult = {};
    if (product.imageUrl) {
      setProgress({ status: 'saving_photo' });
      photo = await applyPhoto(product.imageUrl, run);
      if (run.options.signal.aborted) return;
    }

    if (fields.title && fields.priceText && photo.fileName) {
      setProgress({ status: 'complete' });
    } else {
      const pageCurrency = product.currency;
      setProgress({ status: 'incomplete', errorCode: errorCode ?? photo.errorCode, pageCurrency });
    }
  }

  const store = createStore<LinkImportState>()(() => ({
    progress: { status: 'idle' },
    cancelImport,

    async importLink() {
      const { url, errorCode } = parseLinkInput(getForm().linkText);
      if (errorCode) return setProgress({ status: 'invalid_link', errorCode });
      if (url === null) return setProgress({ status: 'missing_link' });

      const run = beginImport(url);
      const result = await services.pageFetcher.fetchPage(url, run.options);
      if (result.status === 'completed') return applyPage(result.page, run);
      if (result.errorCode === 'cancelled' || run.options.signal.aborted) return;
      setProgress({ status: 'incomplete', errorCode: result.errorCode });
    },

    importPage(page) {
      setStepIndex(0);
      updateDraft({ linkText: page.url });
      return applyPage(page, beginImport(page.url));
    },
  }));

  stores.draft.subscribe(({ draft, stepIndex }, previousState) => {
    // An import belongs to its link, which resetting or abandoning the draft also replaces.
    const hasLinkChanged = draft.linkText !== previousState.draft.linkText;
    // Leaving the first step confirms the title and price. The photo can still arrive.
    const isItemConfirmed = stepIndex > 0 && store.getState().progress.status === 'reading_page';
    const isDraftEmpty = !isDraftStarted(draft);
    if (hasLinkChanged || isItemConfirmed || isDraftEmpty) cancelImport();
    if (isDraftEmpty) lastImport = { fields: {} };
  });
  return store;
}
