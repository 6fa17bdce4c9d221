// The car of the Today scene, without the details that vanish at icon size. It occupies a 240 × 90 box.
const BODY_PATH =
  'M16 76Q6 76 6 66V55Q6 47 11 41L29 19Q37 9 54 8H120Q138 8 151 17L177 35L211 40Q234 44 234 61V68Q234 76 225 76Z';
const WINDOWS_PATH = 'M30 36L40 22Q45 16 55 16H90V36Z M97 16H119Q134 16 145 23L163 36H97Z';
const HEADLIGHT_PATH = 'M215 46Q227 48 231 55H219Q214 55 213 50Q212 46 215 46Z';

function drawWheelCircles(radius: number, fill: string): string {
  return [54, 186].map((centerX) => `<circle cx="${centerX}" cy="73" r="${radius}" fill="${fill}"/>`).join('');
}

export const COLOR_CAR = `
  <linearGradient id="paint" x2="0" y2="1"><stop stop-color="#FF6F55"/><stop offset=".7" stop-color="#F0543C"/></linearGradient>
  <path d="${BODY_PATH}" fill="url(#paint)"/>
  <path d="M6 62H234V68Q234 76 225 76H16Q6 76 6 66Z" fill="#C93A27"/>
  <path d="${WINDOWS_PATH}" fill="#16314B"/>
  <path d="M66 16H78L64 36H52Z M116 16H119Q124 16 128 17L115 36H103Z" fill="#fff" opacity=".24"/>
  <path d="M22 44H192" stroke="#fff" stroke-opacity=".45" stroke-width="3" stroke-linecap="round"/>
  <path d="${HEADLIGHT_PATH}" fill="#FFF3C9"/>
  <path d="M7.5 48H14Q17 48 17 51V53Q17 56 14 56H6Q6 51 7.5 48Z" fill="#8F1F14"/>
  <path d="M32 76V73A22 22 0 0 1 76 73V76Z M164 76V73A22 22 0 0 1 208 73V76Z" fill="#8F2A1B"/>
  ${drawWheelCircles(18.5, '#14202D')}${drawWheelCircles(10, '#DCE5EE')}${drawWheelCircles(3.4, '#7E90A5')}`;

/** For an SVG mask: white is opaque. The black outline separates the car from whatever is drawn behind it. */
export const MASK_CAR = `
  <path d="${BODY_PATH}" fill="#fff" stroke="#000" stroke-width="16" stroke-linejoin="round" paint-order="stroke"/>
  <path d="${WINDOWS_PATH}${HEADLIGHT_PATH}" fill="#000"/>
  ${drawWheelCircles(24, '#000')}${drawWheelCircles(18.5, '#fff')}${drawWheelCircles(7, '#000')}`;
