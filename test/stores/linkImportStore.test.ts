import { startStores } from '../support/startStores';
import type { TestOptions } from '../support/testServices';

async function startImportStore(options?: TestOptions) {
  const { services, stores } = await startStores(options);
  const store = stores.linkImport;
  const { resetDraft, setStepIndex, updateDraft } = stores.draft.getState();
  return {
    services,
    resetDraft,
    setStepIndex,
    updateDraft,
    cancelImport: store.getState().cancelImport,
    getDraft: () => stores.draft.getState().draft,
    getProgress: () => store.getState().progress,
    /** Runs the import until it ends or reaches a deferred transfer. */
    async importLink(linkText = 'shop.example/complete') {
      updateDraft({ linkText });
      void store.getState().importLink();
      await jest.runAllTimersAsync();
    },
  };
}

let app: Awaited<ReturnType<typeof startImportStore>>;

/** Imports the complete page, and runs `interruption` while `serviceName` is transferring. */
async function interruptImport(
  serviceName: 'pageFetcher' | 'imageDownloader',
  interruption: () => unknown,
) {
  const completeTransfer = app.services[serviceName].deferNextTransfer();
  await app.importLink();
  await interruption();
  completeTransfer();
  await jest.runAllTimersAsync();
}

const EMPTY_ITEM = { title: '', priceText: '', photoFileName: null };

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  app = await startImportStore();
});

describe('result', () => {
  test('a complete page fills every field', async () => {
    await app.importLink();

    expect(app.getProgress()).toEqual({ status: 'complete' });
    expect(app.getDraft()).toMatchObject({
      title: 'Studio wireless headphones',
      priceText: '129.00',
      photoFileName: (await app.services.photoStorage.listPhotos())[0],
    });
  });

  test('a page without a price keeps what was found', async () => {
    await app.importLink('shop.example/partial');

    expect(app.getProgress().status).toBe('incomplete');
    expect(app.getDraft()).toMatchObject({ title: 'Brass desk lamp', priceText: '' });
  });

  test('an unsupported currency is named and its price left empty', async () => {
    await app.importLink('shop.example/foreign-currency');

    expect(app.getProgress()).toMatchObject({ pageCurrency: 'JPY' });
    expect(app.getDraft().priceText).toBe('');
  });

  test('an oversized photo is named as the cause', async () => {
    app.services.imageDownloader.errorCode = 'too_large';

    await app.importLink();

    expect(app.getProgress()).toMatchObject({ errorCode: 'photo_too_large' });
  });

  test('the prompt for a missing link does not outlive the draft', async () => {
    await app.importLink('');
    expect(app.getProgress().status).toBe('missing_link');

    app.resetDraft();

    expect(app.getProgress().status).toBe('idle');
  });

  test('a photo that cannot be decoded leaves the other fields', async () => {
    app.services.photoStorage.importPhoto = () => Promise.reject(new Error('decode failed'));

    await app.importLink();

    expect(app.getProgress().status).toBe('incomplete');
    expect(app.getDraft()).toMatchObject({ priceText: '129.00', photoFileName: null });
  });
});

describe('request', () => {
  test("it asks for the app's language", async () => {
    app = await startImportStore({ settings: { language: 'fr' } });

    await app.importLink();

    expect(app.services.pageFetcher.requests).toMatchObject([{ acceptLanguage: 'fr' }]);
  });

  test.each(['javascript:void(0)', 'file:///photo.webp', 'ftp://shop.example/complete', 'a lamp'])(
    '%j gives an error and no request',
    async (linkText) => {
      await app.importLink(linkText);

      expect(app.getProgress().status).toBe('invalid_link');
      expect(app.services.pageFetcher.requests).toEqual([]);
    },
  );
});

describe('late reply', () => {
  test.each([{ title: 'Typed' }, { priceText: '5' }, { photoFileName: 'picked.webp' }])(
    'it keeps the edit %j',
    async (changes) => {
      await interruptImport('pageFetcher', () => app.updateDraft(changes));

      expect(app.getDraft()).toMatchObject(changes);
    },
  );

  test('it puts no amount under a currency chosen since', async () => {
    await interruptImport('pageFetcher', () => app.updateDraft({ currency: 'CHF' }));

    expect(app.getDraft()).toMatchObject({ priceText: '', currency: 'CHF' });
  });

  test.each([
    ['a cancellation', () => app.cancelImport()],
    ['a reset', () => app.resetDraft()],
    ['a change of link', () => app.updateDraft({ linkText: 'shop.example/partial' })],
    ['leaving the first step', () => app.setStepIndex(1)],
  ])('it is ignored after %s', async (_, interruption) => {
    await interruptImport('pageFetcher', interruption);

    expect(app.getDraft()).toMatchObject(EMPTY_ITEM);
    expect(app.getProgress().status).toBe('idle');
  });

  test('it does not replace a newer import', async () => {
    await interruptImport('pageFetcher', () => app.importLink('shop.example/partial'));

    expect(app.getDraft()).toMatchObject({ title: 'Brass desk lamp', priceText: '' });
  });

  test.each([
    ['a cancellation', () => app.cancelImport()],
    ['a reset', () => app.resetDraft()],
    ['picking another photo', () => app.updateDraft({ photoFileName: 'picked.webp' })],
  ])('its photo leaves no file after %s', async (_, interruption) => {
    await interruptImport('imageDownloader', interruption);

    expect(app.services.photoStorage.files.size).toBe(0);
  });

  test('its photo still arrives on the second step', async () => {
    await interruptImport('imageDownloader', () => app.setStepIndex(1));

    expect(app.getDraft().photoFileName).not.toBeNull();
  });
});

describe('second import', () => {
  beforeEach(() => app.importLink());

  test("another link removes the first import's values, even if it fails", async () => {
    await app.importLink('shop.example/missing');

    expect(app.getDraft()).toMatchObject(EMPTY_ITEM);
  });

  test('a typed price stays if the page has none', async () => {
    app.updateDraft({ priceText: '84' });

    await app.importLink('shop.example/partial');

    expect(app.getDraft().priceText).toBe('84');
  });

  test('a failed repeat of the same link keeps its values', async () => {
    app.services.pageFetcher.errorCode = 'timeout';

    await app.importLink();

    expect(app.getDraft().priceText).toBe('129.00');
  });
});
