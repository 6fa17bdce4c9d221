// SVG fragments on a square canvas of CANVAS_SIZE units.
import { COLOR_CAR, MASK_CAR } from './car';

export const CANVAS_SIZE = 1024;

export type Palette = { skyTop: string; skyBottom: string; foam: string; foamShade: string };

export const LIGHT_PALETTE: Palette = { skyTop: '#1682F0', skyBottom: '#8AD4FF', foam: '#fff', foamShade: '#C4E5FF' };
export const DARK_PALETTE: Palette = { skyTop: '#102B4D', skyBottom: '#17609C', foam: '#B9D6F0', foamShade: '#5F93C2' };

type Circle = [centerX: number, centerY: number, radius: number];

const SUN: Circle = [640, 392, 178];
const CAR_TRANSFORM = 'translate(86 440) scale(3.55)';
const BUBBLES: Circle[] = [
  [196, 372, 50],
  [128, 468, 25],
];
// The foam extends beyond the canvas, because an adaptive icon shows more of it.
// prettier-ignore
const BACK_FOAM: Circle[] = [
  [-220, 760, 140], [-20, 730, 130], [170, 740, 130], [400, 740, 140], [624, 740, 140],
  [854, 740, 130], [1050, 730, 130], [1244, 760, 140],
];
// prettier-ignore
const FRONT_FOAM: Circle[] = [
  [-240, 880, 130], [-80, 860, 120], [70, 830, 112], [275, 870, 140], [450, 846, 92], [580, 836, 96],
  [748, 872, 142], [950, 830, 112], [1100, 860, 120], [1264, 880, 130],
];

function drawCircle([centerX, centerY, radius]: Circle, attributes: string): string {
  return `<circle cx="${centerX}" cy="${centerY}" r="${radius}" ${attributes}/>`;
}

function drawSparkle([x, y, radius]: Circle): string {
  const tips = [`${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`, `${x} ${y - radius}`];
  const inset = radius * 0.13;
  const controls = [
    `${x + inset} ${y - inset}`,
    `${x + inset} ${y + inset}`,
    `${x - inset} ${y + inset}`,
    `${x - inset} ${y - inset}`,
  ];
  const curves = tips.map((tip, index) => `Q${controls[index]} ${tip}`).join('');
  return `<path d="M${x} ${y - radius}${curves}Z" fill="#fff"/>`;
}

function drawFoam(circles: Circle[], topY: number, color: string): string {
  const fill = `fill="${color}"`;
  return `${circles.map((circle) => drawCircle(circle, fill)).join('')}
    <rect x="-400" y="${topY}" width="1824" height="700" ${fill}/>`;
}

/** Scales `content` about the centre of the canvas. */
export function scaleArtwork(content: string, scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

export function drawBackground({ skyTop, skyBottom, foamShade }: Palette): string {
  const [sunX, sunY, sunRadius] = SUN;
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="780">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <linearGradient id="sun" x2="0" y2="1"><stop stop-color="#FFEB94"/><stop offset="1" stop-color="#FFC53D"/></linearGradient>
    <rect x="-400" y="-400" width="1824" height="1824" fill="url(#sky)"/>
    ${drawCircle([sunX, sunY, sunRadius + 116], 'fill="#fff" opacity=".09"')}
    ${drawCircle([sunX, sunY, sunRadius + 56], 'fill="#fff" opacity=".16"')}
    ${drawCircle(SUN, 'fill="url(#sun)"')}
    ${drawFoam(BACK_FOAM, 780, foamShade)}`;
}

export function drawForeground({ foam, foamShade }: Palette): string {
  const bubbleAttributes = 'fill="#fff" fill-opacity=".28" stroke="#fff" stroke-width="10"';
  return `
    <linearGradient id="foam" gradientUnits="userSpaceOnUse" x2="0" y1="790" y2="1060">
      <stop stop-color="${foam}"/><stop offset="1" stop-color="${foamShade}"/>
    </linearGradient>
    ${BUBBLES.map((bubble) => drawCircle(bubble, bubbleAttributes)).join('')}
    ${drawSparkle([330, 268, 88])}
    ${drawFoam(FRONT_FOAM, 860, 'url(#foam)')}
    <g transform="${CAR_TRANSFORM}">${COLOR_CAR}</g>`;
}

export function drawScene(palette: Palette): string {
  return drawBackground(palette) + drawForeground(palette);
}

/** The car, sun and sparkle in white on a transparent ground, for the system to tint. */
export function drawSilhouette(): string {
  const sunRays = [-72, -36, 0, 36, 72, 108].map(
    (angle) =>
      `<path d="M0 -172V-214" transform="rotate(${angle})" stroke="#fff" stroke-width="38" stroke-linecap="round"/>`,
  );
  return `
    <mask id="silhouette" maskUnits="userSpaceOnUse">
      <g transform="translate(0 22)">
        <g transform="translate(660 408)"><circle r="118" fill="#fff"/>${sunRays.join('')}</g>
        ${drawSparkle([262, 312, 104])}
        <g transform="${CAR_TRANSFORM}">${MASK_CAR}</g>
      </g>
    </mask>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="#fff" mask="url(#silhouette)"/>`;
}
