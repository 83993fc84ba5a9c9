// Draws every icon and splash image from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import brand from '@/constants/brand.json';

import { chromiumOptions } from './chromium';

// `share` is the mark's part of the width. Launchers may crop an adaptive icon to its middle 61%.
const IMAGES = [
  { path: 'assets/images/icon.png', size: 1024, share: 0.62, ink: brand.gold, ground: brand.night },
  { path: 'assets/images/icon-foreground.png', size: 1024, share: 0.44, ink: brand.gold },
  { path: 'assets/images/icon-monochrome.png', size: 1024, share: 0.44, ink: 'white' },
  { path: 'assets/images/notification.png', size: 96, share: 0.92, ink: 'white' },
  { path: 'assets/images/splash-light.png', size: 384, share: 1, ink: brand.bronze },
  { path: 'assets/images/splash-dark.png', size: 384, share: 1, ink: brand.gold },
  {
    path: 'store/graphics/icon-512.png',
    size: 512,
    share: 0.62,
    ink: brand.gold,
    ground: brand.night,
  },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, size, share, ink, ground = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; color: ${ink}; background: ${ground} }
      svg { width: ${share * 100}vw }
    </style>${mark}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
