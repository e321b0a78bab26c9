import { launchStores, startStores } from '../support/startStores';

test.each([
  ['fr', 'CAD', 'fr', 'CAD'],
  ['en', 'GBP', 'en', 'GBP'],
  ['de', 'CHF', 'en', 'CHF'],
  ['ja', 'JPY', 'en', 'EUR'],
  [null, null, 'en', 'EUR'],
])(
  'a device set to %s and %s starts with %s and %s',
  async (languageCode, currencyCode, language, defaultCurrency) => {
    const { services } = await startStores({ deviceLocale: { languageCode, currencyCode } });

    expect((await services.readDatabase()).settings).toMatchObject({ language, defaultCurrency });
  },
);

test('a changed setting survives a restart', async () => {
  const { services, stores } = await startStores();
  await stores.settings.getState().updateSettings({ reminderSlot: 'night' });

  const restartedStores = await launchStores(services);

  expect(restartedStores.settings.getState().settings.reminderSlot).toBe('night');
});

test('simultaneous changes are both stored', async () => {
  const { services, stores } = await startStores();
  const { updateSettings } = stores.settings.getState();

  await Promise.all([updateSettings({ language: 'fr' }), updateSettings({ reminderSlot: 'noon' })]);

  expect((await services.readDatabase()).settings).toMatchObject({
    language: 'fr',
    reminderSlot: 'noon',
  });
});
