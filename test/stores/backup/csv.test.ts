import { parse } from 'papaparse';

import type { SampleChallenge } from '@/dev/sampleData/sampleChallenge';
import { shareCsv } from '@/stores/backup/exportActions';

import { createTestServices, type TestOptions } from '../../support/testServices';

const LAMP: SampleChallenge = {
  title: 'Lampe dorée',
  priceMinorUnits: 128450,
  reason: 'Sale',
  startedDaysAgo: 29,
  desires: [9],
  notesByDay: { 1: 'Déjà moins' },
  outcome: 'skipped',
};

async function exportText(options: TestOptions): Promise<string> {
  const services = await createTestServices(options);
  await shareCsv(services);
  return Buffer.from(services.fileExchange.sharedFiles[0].bytes).toString();
}

async function exportRows(options: TestOptions) {
  const config = { header: true, skipEmptyLines: true };
  return parse<Record<string, string>>(await exportText(options), config).data;
}

test('English has a byte order mark, commas and a decimal point', async () => {
  const text = await exportText({ challenges: [LAMP] });

  expect(text.split('\r\n')).toEqual([
    '\ufeffChallenge no.,Row type,Item,Date,Status,Price,Saved,Currency,Day,Desire (0-10),Note,Prediction,Confidence (1-5),Decision date,Desire score (0-100),Reason,Link',
    "1,Challenge,Lampe dorée,2026-12-10,Skipped,1284.50,1284.50,EUR,30,,,I'll hold,4,2027-01-08,,Sale,",
    '1,Check-in,Lampe dorée,2026-12-10,,,,,1,9,Déjà moins,,,,,,',
    '',
  ]);
});

test('French has a byte order mark, semicolons and a decimal comma', async () => {
  const text = await exportText({ challenges: [LAMP], settings: { language: 'fr' } });

  expect(text.split('\r\n')).toEqual([
    '\ufeffN° du défi;Type de ligne;Article;Date;Statut;Prix;Économisé;Devise;Jour;Envie (0-10);Note;Pronostic;Confiance (1-5);Date de décision;Score d’envie (0-100);Raison;Lien',
    '1;Défi;Lampe dorée;2026-12-10;Évité;1284,50;1284,50;EUR;30;;;Je vais tenir;4;2027-01-08;;Sale;',
    '1;Réponse;Lampe dorée;2026-12-10;;;;;1;9;Déjà moins;;;;;;',
    '',
  ]);
});

test.each(['=1+1', '+33 speaker', '-50% coat', '@home'])(
  'the title %s stays text',
  async (title) => {
    const [row] = await exportRows({ challenges: [{ title }] });

    expect(row.Item).toBe(`'${title}`);
  },
);

test('a formula with a line break stays text', async () => {
  const [row] = await exportRows({ challenges: [{ reason: '=1+\n1' }] });

  expect(row.Reason).toBe("'=1+\n1");
});

test('delimiters, quotes and line breaks stay in their cell', async () => {
  const reason = 'A 27" screen, at last;\nmine is 13"';

  expect(await exportRows({ challenges: [{ reason }] })).toMatchObject([{ Reason: reason }]);
});

test('a bought item saves nothing', async () => {
  const [row] = await exportRows({ challenges: [{ ...LAMP, outcome: 'bought' }] });

  expect(row.Saved).toBe('0.00');
});

test("the decision date is in the device's time zone", async () => {
  const [row] = await exportRows({ challenges: [LAMP], timeZone: 'Pacific/Auckland' });

  expect(row['Decision date']).toBe('2027-01-09');
});
