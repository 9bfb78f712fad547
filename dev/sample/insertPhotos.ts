import sharp from 'sharp';
import type { Database } from '../../server/database/connect';
import { encodeImage } from '../../server/media/encodeImage';
import type { Random } from './random';

const PHOTO_COUNT = 16;
const FINISHES = [
  ['#D5D6D2', '#A3A5A2', '#6E706F'],
  ['#CDB9A2', '#A0846A', '#6B5340'],
  ['#C4C9CF', '#8F979F', '#5C636B'],
];

/** A converter seen from the side, centred on the origin, on a transparent background. */
function drawConverter(random: Random): string {
  const [light, middle, dark] = random.pickItem(FINISHES);
  const halfLength = random.nextInteger(170, 260);
  const radius = random.nextInteger(120, 185);
  const coneEnd = halfLength + random.nextInteger(80, 130);
  const pipeEnd = coneEnd + random.nextInteger(90, 150);
  const hasLengthwiseRibs = random.nextFraction() < 0.5;
  const ribs = [-0.5, 0, 0.5].map((offset) =>
    hasLengthwiseRibs
      ? `M${-halfLength * 0.62} ${offset * radius}h${halfLength * 1.24}`
      : `M${offset * halfLength} ${-radius * 0.72}v${radius * 1.44}`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="540" viewBox="-640 -270 1280 540">
    <linearGradient id="steel" x2="0" y2="1">
      <stop stop-color="${middle}"/><stop offset=".3" stop-color="${light}"/><stop offset="1" stop-color="${dark}"/>
    </linearGradient>
    <rect x="${-halfLength - 76}" y="${-radius + 8}" width="34" height="90" rx="6" fill="${dark}"/>
    <g fill="url(#steel)">
      <rect x="${-pipeEnd}" y="-42" width="${2 * pipeEnd}" height="84"/>
      <rect x="${-pipeEnd - 10}" y="-84" width="22" height="168" rx="8"/>
      <path d="M${-coneEnd} -42L${-halfLength} ${-radius}H${halfLength}L${coneEnd} -42v84L${halfLength} ${radius}H${-halfLength}L${-coneEnd} 42z"/>
    </g>
    <g stroke="${dark}" stroke-width="12">
      <path d="M${-halfLength} ${-radius}v${2 * radius}M${halfLength} ${-radius}v${2 * radius}"/>
      <path d="${ribs.join('')}" stroke-linecap="round" opacity=".7"/>
    </g>
  </svg>`;
}

/** Returns the ids of the stored drawings. */
export async function insertPhotos(
  db: Database,
  random: Random,
  createdAt: Date,
): Promise<string[]> {
  const drawings = Array.from({ length: PHOTO_COUNT }, () => ({
    id: random.nextUuid(),
    svg: drawConverter(random),
  }));
  const rows = await Promise.all(
    drawings.map(async ({ id, svg }) => {
      const png = await sharp(Buffer.from(svg)).png().toBuffer();
      return { id, createdAt, ...(await encodeImage(png, 1)) };
    }),
  );
  await db.insertInto('media').values(rows).execute();
  return rows.map(({ id }) => id);
}
