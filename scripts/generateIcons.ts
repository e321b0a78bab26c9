import { chromium } from '@playwright/test';
import path from 'node:path';

import { palettes } from '@/constants/theme';
import { CHALLENGE_DAY_COUNT } from '@/domain/challenge';

import { findChromium } from './findChromium';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** The ring's outer diameter as a fraction of `sizePx`. */
  ringScale: number;
  color: string;
  /** Opacity of the ticks after today's. */
  futureOpacity: number;
  /** Transparent when omitted. */
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

const LIGHT_ACCENT = palettes.light.accent;
const DARK_ACCENT = palettes.dark.accent;
const WHITE = '#FFFFFF';

// Drawing coordinates have their origin at the centre of the ring.
const RING_RADIUS = 100;
const TICK_WIDTH = 8.6;
const TICK_LENGTH = 22;
const TODAY_TICK_LENGTH = 36;
const TODAY_INDEX = 23;

const IOS_ICON = { sizePx: 1024, ringScale: 0.78, futureOpacity: 0.3 };
// Launchers show the central 72 of 108 dp, and only a 66 dp circle is never masked.
const ADAPTIVE_ICON = { sizePx: 1024, ringScale: 0.53, futureOpacity: 0.3 };
const SPLASH_ICON = { sizePx: 640, ringScale: 0.98, futureOpacity: 0.2 };

const VARIANTS: IconVariant[] = [
  { ...IOS_ICON, fileName: 'icon.png', color: WHITE, backgroundColor: LIGHT_ACCENT },
  { ...IOS_ICON, fileName: 'icon-dark.png', color: DARK_ACCENT },
  { ...IOS_ICON, fileName: 'icon-tinted.png', color: WHITE, backgroundColor: '#000000' },
  // Also the monochrome layer, of which Android reads the alpha channel only.
  { ...ADAPTIVE_ICON, fileName: 'adaptive-icon.png', color: WHITE },
  { ...SPLASH_ICON, fileName: 'splash.png', color: LIGHT_ACCENT },
  { ...SPLASH_ICON, fileName: 'splash-dark.png', color: DARK_ACCENT },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    ringScale: 0.94,
    color: WHITE,
    futureOpacity: 0.5,
  },
];

function drawTick(dayIndex: number, futureOpacity: number): string {
  const angle = ((dayIndex - 0.5) * 360) / CHALLENGE_DAY_COUNT;
  const length = dayIndex === TODAY_INDEX ? TODAY_TICK_LENGTH : TICK_LENGTH;
  const opacity = dayIndex > TODAY_INDEX ? futureOpacity : 1;
  return `<rect x="${-TICK_WIDTH / 2}" y="${-RING_RADIUS}" width="${TICK_WIDTH}" height="${length}"
    rx="${TICK_WIDTH / 2}" opacity="${opacity}" transform="rotate(${angle})" />`;
}

/** A shopping bag whose handle is cut out in the shape of a U. */
function drawBag(): string {
  return `
    <mask id="handle">
      <rect x="-50" y="-50" width="100" height="100" fill="white" />
      <path d="M-15.5 -19 v9 a15.5 15.5 0 0 0 31 0 v-9" fill="none" stroke="black"
        stroke-width="${TICK_WIDTH}" stroke-linecap="round" />
    </mask>
    <path mask="url(#handle)" d="M-25 -40 h50 a9 9 0 0 1 9 8.2 l5.2 56.6 a12 12 0 0 1 -12 13.2
      h-54.4 a12 12 0 0 1 -12 -13.2 l5.2 -56.6 a9 9 0 0 1 9 -8.2 z" />`;
}

function drawIcon({ ringScale, color, futureOpacity }: IconVariant): string {
  const extent = RING_RADIUS / ringScale;
  const ticks = Array.from({ length: CHALLENGE_DAY_COUNT }, (_, index) =>
    drawTick(index + 1, futureOpacity),
  );
  return `<svg viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}" fill="${color}"
    style="display: block">${ticks.join('')}${drawBag()}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      const { fileName, sizePx, backgroundColor = 'transparent' } = variant;
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<body style="margin: 0; background: ${backgroundColor}">${drawIcon(variant)}</body>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
