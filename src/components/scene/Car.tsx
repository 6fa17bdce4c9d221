import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';

function Wheel({ centerX }: { centerX: number }) {
  return (
    <>
      <Circle cx={centerX} cy={73} r={17} fill={usePalette().tyre} />
      <Circle cx={centerX} cy={73} r={9.5} fill="#DCE5EE" />
      <Circle cx={centerX} cy={73} r={3.2} fill="#7E90A5" />
    </>
  );
}

export function Car() {
  return (
    <G transform="translate(186 45) scale(0.72)">
      <Ellipse cx={120} cy={89} rx={112} ry={3} fill="#0F1F2E" opacity={0.16} />
      <Path
        d="M16 76Q6 76 6 66V55Q6 47 11 41L29 19Q37 9 54 8H120Q138 8 151 17L177 35L211 40Q234 44 234 61V68Q234 76 225 76Z"
        fill="#F0543C"
      />
      <Path d="M6 62H234V68Q234 76 225 76H16Q6 76 6 66Z" fill="#C93A27" />
      <Path d="M30 36L40 22Q45 16 55 16H90V36Z M97 16H119Q134 16 145 23L163 36H97Z" fill="#16314B" />
      <Path d="M66 16H78L64 36H52Z M116 16H119Q124 16 128 17L115 36H103Z" fill="#FFFFFF" opacity={0.2} />
      <Path d="M16 44H196" stroke="#FFFFFF" strokeOpacity={0.35} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M93.5 40V62" stroke="#C93A27" strokeWidth={1.5} />
      <Rect x={101} y={49} width={13} height={3} rx={1.5} fill="#A82E1E" />
      <Rect x={72} y={49} width={13} height={3} rx={1.5} fill="#A82E1E" />
      <Path d="M215 46Q227 48 231 55H219Q214 55 213 50Q212 46 215 46Z" fill="#FFF3C9" />
      <Path d="M7.5 48H14Q17 48 17 51V53Q17 56 14 56H6Q6 51 7.5 48Z" fill="#8F1F14" />
      <Path d="M33 76V73A21 21 0 0 1 75 73V76Z M165 76V73A21 21 0 0 1 207 73V76Z" fill="#8F2A1B" />
      <Wheel centerX={54} />
      <Wheel centerX={186} />
    </G>
  );
}
