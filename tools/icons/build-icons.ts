import fs from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { ACCENT_NAMES, BAMBOO_COLORS, createColors } from '../../src/theme/colors';
import { OUTPUT_DIRECTORY } from '../corpus/locations';

const ICON_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'icons');
/** Android shows only the middle two thirds of an adaptive icon. */
const ADAPTIVE_SCALE = 0.68;

interface IconOptions {
  slipColors: [string, string];
  cordColor: string;
  backgroundColor?: string;
  scale?: number;
}

/** Five bamboo slips bound by two cords, on a 1024 square. */
function createIconSvg({ slipColors, cordColor, backgroundColor, scale = 1 }: IconOptions): string {
  const slips = Array.from(
    { length: 5 },
    (_, index) =>
      `<rect x="${212 + index * 124}" y="${202 + (index % 2) * 24}" width="104" height="596" rx="22" fill="${slipColors[index % 2]}"/>`,
  );
  const cords = [338, 662].map(
    (y) => `<rect x="190" y="${y}" width="644" height="26" rx="13" fill="${cordColor}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    ${backgroundColor ? `<rect width="1024" height="1024" fill="${backgroundColor}"/>` : ''}
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${slips.join('')}${cords.join('')}</g>
  </svg>`;
}

function writeIcon(name: string, options: IconOptions, size = 1024): void {
  const renderer = new Resvg(createIconSvg(options), {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  });
  fs.writeFileSync(path.join(ICON_DIRECTORY, `${name}.png`), renderer.render().asPng());
}

const slipColors: [string, string] = [BAMBOO_COLORS.slip, BAMBOO_COLORS.slipShaded];
const silhouette: IconOptions = { slipColors: ['white', 'white'], cordColor: 'white' };

fs.mkdirSync(ICON_DIRECTORY, { recursive: true });
for (const accentName of ACCENT_NAMES) {
  writeIcon(accentName, {
    slipColors,
    cordColor: BAMBOO_COLORS.ink,
    backgroundColor: createColors('light', accentName).accent,
  });
}
writeIcon('adaptive-foreground', { slipColors, cordColor: BAMBOO_COLORS.ink, scale: ADAPTIVE_SCALE });
writeIcon('adaptive-monochrome', { ...silhouette, scale: ADAPTIVE_SCALE });
writeIcon('notification', { ...silhouette, scale: 1.4 }, 96);
writeIcon('splash', { slipColors, cordColor: createColors('light', 'cinnabar').accent });
