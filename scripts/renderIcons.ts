// Renders every PNG in assets/ from assets/logo.svg.
import fs from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { Category } from '@/lib/kakeibo/category';
import { findChromium } from '@/test/support/findChromium';

/** Values for the CSS custom properties in logo.svg. */
type LogoColors = Record<Category | 'moon', string>;

type Icon = {
  name: string;
  sizePx: number;
  /** The logo's diameter as a fraction of `sizePx`. */
  scale: number;
  colors: LogoColors;
  background?: string;
};

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const SLATE = '#2D3748';

const LIGHT_COLORS: LogoColors = {
  moon: SLATE,
  needs: '#1565C0',
  wants: '#B45309',
  culture: '#0F766E',
  unexpected: '#9D2A9B',
};
const DARK_COLORS: LogoColors = {
  moon: '#F0F2F5',
  needs: '#7CB8FF',
  wants: '#FBBF24',
  culture: '#5EEAD4',
  unexpected: '#F0ABFC',
};
// Android uses only the alpha channel of themed and notification icons.
const MONOCHROME_COLORS: LogoColors = {
  moon: 'white',
  needs: 'white',
  wants: 'white',
  culture: 'white',
  unexpected: 'white',
};

const LAUNCHER_SCALE = 0.7;
// A launcher shows the central 72 dp of an adaptive icon's 108.
const ADAPTIVE_SCALE = LAUNCHER_SCALE * (72 / 108);

const ICONS: Icon[] = [
  { name: 'icon', sizePx: 1024, scale: LAUNCHER_SCALE, colors: DARK_COLORS, background: SLATE },
  { name: 'adaptive-icon', sizePx: 432, scale: ADAPTIVE_SCALE, colors: DARK_COLORS },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 432,
    scale: ADAPTIVE_SCALE,
    colors: MONOCHROME_COLORS,
  },
  { name: 'notification-icon', sizePx: 96, scale: 0.9, colors: MONOCHROME_COLORS },
  { name: 'splash-light', sizePx: 640, scale: 0.8, colors: LIGHT_COLORS },
  { name: 'splash-dark', sizePx: 640, scale: 0.8, colors: DARK_COLORS },
  { name: 'favicon', sizePx: 48, scale: 0.84, colors: DARK_COLORS, background: SLATE },
];

function buildHtml(svg: string, { scale, colors, background = 'transparent' }: Icon): string {
  const customProperties = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
      svg { width: ${scale * 100}vw; ${customProperties.join(' ')} }
    </style>
    ${svg}`;
}

async function renderIcons(): Promise<void> {
  const svg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildHtml(svg, icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, `${icon.name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
