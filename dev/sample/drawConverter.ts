import type { Random } from './random';

interface Finish {
  light: string;
  middle: string;
  dark: string;
}

export const FINISHES: Finish[] = [
  { light: '#D5D6D2', middle: '#A3A5A2', dark: '#6E706F' },
  { light: '#CDB9A2', middle: '#A0846A', dark: '#6B5340' },
  { light: '#C4C9CF', middle: '#8F979F', dark: '#5C636B' },
];

/** SVG paths of a converter seen from the side, around the origin. `pipes` are centre lines. */
interface BodyShape {
  pipes: string;
  flanges: string;
  shell: string;
  seams: string;
}

export const BODY_SHAPES: Record<string, BodyShape> = {
  round: {
    pipes: 'M-500 0H500',
    flanges: 'M-500 -76v152',
    shell: 'M-340 -38L-220 -165H220L340 -38v76L220 165H-220L-340 38z',
    seams: 'M-220 -160v320M220 -160v320M-110 -115v230M0 -115v230M110 -115v230',
  },
  clamshell: {
    pipes: 'M-560 -40H-300M300 40H560',
    flanges: 'M-560 -116v152M560 -36v152',
    shell: 'M-260 -125H260a125 125 0 0 1 0 250H-260a125 125 0 0 1 0 -250z',
    seams: 'M-380 0H380M-240 -65H240M-240 65H240',
  },
  twinBrick: {
    pipes: 'M-590 0H590',
    flanges: 'M-590 -76v152M590 -76v152',
    shell:
      'M-500 -38l80 -92h300l80 70h80l80 -70h300l80 92v76l-80 92h-300l-80 -70h-80l-80 70h-300l-80 -92z',
    seams: 'M-420 -125v250M-120 -125v250M120 -125v250M420 -125v250',
  },
  closeCoupled: {
    pipes: 'M-370 -210V-110Q-370 0 -250 0H220Q320 0 360 90T520 180',
    flanges: 'M-455 -215h170M520 104v152',
    shell:
      'M-240 -38Q-230 -200 -110 -200H110Q230 -200 240 -38v76Q230 200 110 200H-110Q-230 200 -240 38z',
    seams: 'M-110 -195v390M110 -195v390',
  },
  manifold: {
    pipes:
      'M-480 -180Q-260 -180 -130 0M-480 -60Q-260 -60 -130 0M-480 60Q-260 60 -130 0M-480 180Q-260 180 -130 0H500',
    flanges: 'M-485 -240v480M500 -76v152',
    shell: 'M-190 -90L-70 -170H260L370 -38v76L260 170H-70L-190 90z',
    seams: 'M-70 -165v330M260 -165v330M0 -80H190M0 0H190M0 80H190',
  },
};

function drawSteelGradient({ light, middle, dark }: Finish): string {
  return `<linearGradient id="steel" x2="0" y2="1">
    <stop stop-color="${middle}"/><stop offset=".3" stop-color="${light}"/><stop offset="1" stop-color="${dark}"/>
  </linearGradient>`;
}

/** An SVG with a transparent background. */
export function drawBody({ pipes, flanges, shell, seams }: BodyShape, finish: Finish): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="540" viewBox="-640 -270 1280 540" fill="none">
    ${drawSteelGradient(finish)}
    <path d="${pipes}" stroke="${finish.dark}" stroke-width="76"/>
    <path d="${pipes}" stroke="${finish.middle}" stroke-width="52"/>
    <path d="${flanges}" stroke="${finish.dark}" stroke-width="24" stroke-linecap="round"/>
    <path d="${shell}" fill="url(#steel)"/>
    <path d="${seams}" stroke="${finish.dark}" stroke-width="11" stroke-linecap="round" opacity=".8"/>
  </svg>`;
}

/** An SVG of the shell around a stamp, with spots of rust and without the code. */
export function drawShellCloseUp(finish: Finish, random: Random): string {
  const spots = Array.from(
    { length: 14 },
    () =>
      `<circle cx="${random.nextInteger(0, 640)}" cy="${random.nextInteger(0, 312)}" r="${random.nextInteger(2, 16)}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="312">
    ${drawSteelGradient(finish)}
    <rect width="640" height="312" fill="url(#steel)"/>
    <g fill="#7A4420" opacity=".16">${spots.join('')}</g>
    <path d="M0 40H640M0 272H640" stroke="${finish.dark}" stroke-width="14" opacity=".6"/>
  </svg>`;
}
