import type { Page } from './scanPage';
import { splitWords } from './text';

// Phrases are lower-case words without punctuation, as `splitWords` returns them.
const BOT_DETECTION_PHRASES = [
  'just a moment|one moment|attention required|one more step|checking your browser',
  'access (?:to this page has been )?(?:denied|blocked|restricted)|forbidden|unauthorized',
  'you have been blocked|request (?:blocked|rejected|unsuccessful)|too many requests',
  '(?:ro)?bot check|are you (?:a )?(?:robot|human)|robot or human|captcha|pardon our interruption',
  '(?:human|bot|security) verification|security check(?:point)?|verify(?:ing)? you are (?:a )?human',
  'un instant|accès (?:refusé|interdit|bloqué)|vous avez été bloquée?(?: e)?',
  'l accès à cette page a été refusé|vérification (?:de sécurité|humaine)|êtes vous un (?:robot|humain)',
];
const ERROR_PHRASES = [
  '(?:(?:this|the|that) )?(?:page|product|item|file) (?:is |was )?(?:not found|unavailable|(?:not|no longer) available)',
  '(?:(?:this|the|that) )?page (?:.{1,30} )?(?:(?:cannot|can t|could not) be found|(?:does not|doesn t) exist)',
  '(?:we )?(?:can t|cannot|couldn t|could not) find (?:the|that|this) page.{0,40}',
  'not found|something went wrong|an error (?:has )?occurred|the request could not be satisfied',
  '(?:internal )?server error|service (?:temporarily )?unavailable|bad (?:gateway|request)',
  'gateway time ?out|(?:site )?(?:under|down for) maintenance',
  '(?:page|produit|article) (?:introuvable|non trouvée?|indisponible|inexistante?)',
  '(?:cette page|la page|ce produit|cet article) (?:.{1,30} )?(?:n existe (?:pas|plus)|est introuvable|n est plus disponible)',
  'une erreur (?:est survenue|s est produite)|erreur interne du serveur',
  'service (?:temporairement )?indisponible|site en maintenance',
];
const STATUS =
  '(?:(?:http )?(?:error|erreur) )?(?:40[0-9]|410|429|50[0-4])(?: error)?|error|erreur';
const INTERJECTION = '(?:oops|oups|whoops|(?:we re )?sorry|désolée?|please) ';
const PHRASE = [...BOT_DETECTION_PHRASES, ...ERROR_PHRASES].join('|');
const ERROR_MESSAGE = new RegExp(
  `^(?:${INTERJECTION})?(?:(?:${STATUS}) )?(?:${PHRASE})(?: (?:${STATUS}|please))?$`,
);
const BARE_STATUS = new RegExp(`^(?:${INTERJECTION})?(?:${STATUS})(?: page)?$`);
const TITLE_SEPARATOR = /\|| [-–—·] /;

const BOT_DETECTION_MARKUP = new RegExp(
  [
    '_cf_chl_opt|cf-error-details|cf-browser-verification', // Cloudflare
    'errors\\.edgesuite\\.net|sec-if-cpt-container|bm-verify', // Akamai
    'captcha-delivery\\.com/(?:captcha|interstitial|[ci]\\.js)', // DataDome
    'px-captcha', // PerimeterX
    '/errors(?:_page)?/validateCaptcha|window\\.gokuProps', // Amazon and AWS WAF
    'Incapsula incident', // Imperva
  ].join('|'),
);
// Full pages can include this markup in their scripts, so it counts on short pages only.
const MAX_BOT_DETECTION_TEXT_LENGTH = 1500;

/**
 * True if the page is a bot detection or error page. A message must fill a whole segment of
 * one of `titles`, and a bare status a whole title, so "Error 404 T-shirt" does not count.
 */
export function isErrorPage(page: Page, titles: string[]): boolean {
  const segments = titles.flatMap((title) => title.split(TITLE_SEPARATOR));
  return (
    segments.some((segment) => ERROR_MESSAGE.test(splitWords(segment).join(' '))) ||
    titles.some((title) => BARE_STATUS.test(splitWords(title).join(' '))) ||
    (page.text.length <= MAX_BOT_DETECTION_TEXT_LENGTH && BOT_DETECTION_MARKUP.test(page.html))
  );
}
