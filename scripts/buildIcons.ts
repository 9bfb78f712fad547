import { BRAND_MARK_PATH } from '@troyline/domain/brand';
import sharp from 'sharp';
import { COLORS } from '../src/utils/theme';

/** `markFraction` is the hexagon's share of the picture's height. */
const ICONS = [
  { name: 'icon', size: 1024, markFraction: 0.66, colors: COLORS.light, isOpaque: true },
  { name: 'adaptive-icon', size: 1024, markFraction: 0.46, colors: COLORS.light },
  { name: 'splash', size: 512, markFraction: 0.9, colors: COLORS.light },
  { name: 'splash-dark', size: 512, markFraction: 0.9, colors: COLORS.dark },
  { name: 'favicon', size: 64, markFraction: 1, colors: COLORS.light },
];

for (const { name, size, markFraction, colors, isOpaque } of ICONS) {
  const extent = 24 / markFraction;
  const origin = 12 - extent / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${origin} ${origin} ${extent} ${extent}">
    <path d="${BRAND_MARK_PATH}" fill="${colors.brand}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque ? { background: colors.background } : false)
    .png()
    .toFile(`assets/${name}.png`);
}
