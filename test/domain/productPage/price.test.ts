import { parseProductPage } from '@/domain/productPage/parseProductPage';

import { buildJsonLd, buildMetaTags, buildOffer, buildProduct, parsePage } from './pageBuilders';

const HEADING = '<h1>Desk lamp</h1>';

function buildPriceTags(amount: string, currency = 'EUR'): string {
  return buildMetaTags({ 'product:price:amount': amount, 'product:price:currency': currency });
}

describe('tagged prices', () => {
  const conflictingTags =
    buildPriceTags('45') + buildJsonLd(buildProduct({ offers: buildOffer(49.9) }));

  test.each([
    ['the meta tag when neither is displayed', HEADING, 4500],
    ['the one displayed after the heading', `${HEADING}<p>49,90 €</p>`, 4990],
    ['the one displayed before the heading', `<p>49,90 €</p>${HEADING}`, 4990],
    ['the one that is not struck through', `${HEADING}<s>45 €</s><p>49,90 €</p>`, 4990],
  ])('of two that conflict, selects %s', (_description, body, expectedMinorUnits) => {
    expect(parsePage(conflictingTags, body).priceMinorUnits).toBe(expectedMinorUnits);
  });

  test.each([
    ['applies a displayed discount', '60', '<del>60 €</del> 45 €', 4500],
    ['adds displayed VAT', '50', '60 €', 6000],
    ['reads three decimals as thousands when displayed so', '1.299', '1.299 €', 129_900],
    ['keeps the amount beside an unexplained price', '50', '12 €', 5000],
    ['keeps the amount beside a price in another currency', '50', '$60', 5000],
  ])('%s', (_description, amount, priceHtml, expectedMinorUnits) => {
    const details = parsePage(buildPriceTags(amount), HEADING, `<p class="price">${priceHtml}</p>`);
    expect(details.priceMinorUnits).toBe(expectedMinorUnits);
  });

  test.each(['0.00', '-1', 'On request'])('gives no price for %j', (amount) => {
    expect(parsePage(buildPriceTags(amount))).toStrictEqual({});
  });
});

describe('untagged prices', () => {
  test.each([
    ['a price element', '<p>Solid brass, two metres of cable</p><p class="price">$49.90</p>'],
    ['an amount directly after the heading', '<p class="text-lg">$49.90</p>'],
    ['superscript cents', '<p class="price">49<sup>€90</sup></p>'],
    ['the low end of a range', '<p class="price">$49.90 – $60.00</p>'],
    ['a sale price', '<p class="price has-compare"><b class="old-price">$60</b><b>$49.90</b></p>'],
    ['the price after a saving', '<p class="price">Save $10</p><p class="price">$49.90</p>'],
  ])('reads %s', (_description, html) => {
    expect(parsePage(HEADING, html).priceMinorUnits).toBe(4990);
  });

  test.each([
    ['an amount in a sentence', '<p>Replacement bulbs usually cost $4.</p>'],
    ['two competing prices', '<p class="price">$49.90</p><p class="price">$59.88</p>'],
    ['a price far from the heading', `<p>${'Brass. '.repeat(80)}</p><p class="price">$9</p>`],
    ['an instalment', '<p class="price">12 € / mois</p>'],
    ['a delivery fee', '<p class="shipping-price">$4.90</p>'],
    ['a hidden price', '<p class="price" hidden>$49.90</p>'],
    ['a recommended product', '<div class="related"><p class="price">$9</p></div>'],
    ['a number without a currency sign', '<p class="price">4990</p>'],
  ])('rejects %s', (_description, html) => {
    expect(parsePage(HEADING, html).priceMinorUnits).toBeUndefined();
  });
});

describe('currency', () => {
  test.each([
    ['4990', 'JPY', 'JPY'],
    ['49', 'chf', 'CHF'],
    ['49', '€', 'EUR'],
    ['£49', '', 'GBP'],
    ['R$ 49', '', 'BRL'],
    ['$49 CAD', '', 'CAD'],
    ['49', 'N/A', undefined],
  ])('resolves amount %j with currency tag %j to %s', (amount, currency, expectedCurrency) => {
    expect(parsePage(buildPriceTags(amount, currency)).currency).toBe(expectedCurrency);
  });

  test('takes a missing currency from the displayed price', () => {
    expect(parsePage(buildPriceTags('49', ''), HEADING, '<p>£49</p>').currency).toBe('GBP');
  });

  test.each([
    ['https://lumina.ca/lamp', '<html lang="en-US">', 'CAD'],
    ['https://lumina.com.au/lamp', '', 'AUD'],
    ['https://lumina.com.mx/lamp', '', 'MXN'],
    ['https://lumina.com/en-ca/lamp', '', 'CAD'],
    ['https://nz.lumina.com/lamp', '', 'NZD'],
    ['https://lumina.com/lamp', '<html lang="fr-CA">', 'CAD'],
    ['https://lumina.com/lamp', '<html lang="en-US"><script>a = {currency: "CAD"}</script>', 'CAD'],
    ['https://lumina.com/lamp', '<html lang="en-US">', 'USD'],
    ['https://lumina.com/lamp', '<html lang="en">', undefined],
    ['https://lumina.com.uy/lamp', '<html lang="en-US">', undefined],
  ])('resolves "$" on %s with %j to %s', (pageUrl, html, expectedCurrency) => {
    expect(parseProductPage(html + buildPriceTags('$49', ''), pageUrl).currency).toBe(
      expectedCurrency,
    );
  });
});
