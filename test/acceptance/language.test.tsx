import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getSampleId } from '@/dev/sampleData/sampleChallenge';
import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

import { flattenTexts } from '../support/flattenTexts';
import { renderApp } from '../support/renderApp';
import {
  dispatchEvent,
  fillField,
  pressButton,
  pressControl,
  pressTab,
} from '../support/userActions';

const RUNNING_URL = `/challenge/${getSampleId(0)}`;
const FINISHED = { startedDaysAgo: 40, desires: [8, 6, 3], outcome: 'skipped' };

const frenchTexts = new Set(flattenTexts(fr).map(([, text]) => text));
const englishOnlyTexts = new Set(
  flattenTexts(en)
    .map(([, text]) => text)
    .filter((text) => !frenchTexts.has(text)),
);

function expectFrenchScreen(expectedText) {
  const actualTexts = [
    ...screen.getAllByText(/./).map((element) => element.children.join('')),
    ...screen
      .getAllByLabelText(/./)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  ];
  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  expect(actualTexts.filter((text) => englishOnlyTexts.has(text))).toEqual([]);
}

describe('acceptance 11: language switch', () => {
  beforeEach(async () => {
    const runningChallenge = { startedDaysAgo: 29, priceMinorUnits: 129950 };
    await renderApp({
      challenges: [runningChallenge, FINISHED, FINISHED, FINISHED],
      isPremium: true,
    });
    await pressTab('Settings');
    await pressButton('Language');
    await pressControl('radio', 'Français');
  });

  test.each([
    ['/', 'Total économisé'],
    ['/stats', 'Mois par mois'],
    ['/achievements', 'Succès.'],
    ['/settings', 'Réglages.'],
    ['/backup', 'Restaurer un fichier'],
    ['/browser', 'Utiliser cette page »'],
    ['/premium', 'Premium est à vous.'],
    ['/unknown', 'Page introuvable'],
    [RUNNING_URL, 'Vos réponses'],
    [`${RUNNING_URL}/check-in`, 'À quel point'],
    [`${RUNNING_URL}/decision`, 'Je m’en passe'],
    [`${RUNNING_URL}/edit`, 'Modifier.'],
    [`${RUNNING_URL}/milestone/3`, 'D’où est venue l’envie'],
    [`${RUNNING_URL}/milestone/7`, 'Qui était pressé'],
    [`${RUNNING_URL}/milestone/14`, 'Imaginez un mardi ordinaire'],
    [`${RUNNING_URL}/milestone/21`, 'Et si cet argent servait ailleurs'],
    [`/challenge/${getSampleId(1)}`, 'Vous avez économisé'],
  ])('%s is in French', async (url, expectedText) => {
    await dispatchEvent(() => router.navigate(url));

    expectFrenchScreen(expectedText);
  });

  test('each step of New Challenge is in French', async () => {
    await dispatchEvent(() => router.navigate('/challenge/new'));
    expectFrenchScreen('Qu’est-ce qui vous tente');

    fillField('Article', 'Lampe');
    fillField('Prix', '84');
    await pressButton('Continuer');
    expectFrenchScreen('Pourquoi j’en ai envie');

    fillField(fr.newChallenge.reason.title, 'Elle est belle.');
    await pressButton('Continuer');
    expectFrenchScreen('Allez-vous tenir');
  });

  test('prices use French formatting', async () => {
    await pressTab('Accueil');

    expect(screen.getByText('1 299,50 €')).toBeOnTheScreen();
  });
});
