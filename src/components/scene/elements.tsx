// The weather elements of a scene, in its 390 × 110 coordinate system.
import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';

const WHITE = '#FFFFFF';

type Position = { x: number; y: number };
type Sized = Position & { radius: number };

export function Sun({ x, y, radius, color }: Sized & { color: string }) {
  return (
    <>
      <Circle cx={x} cy={y} r={radius + 22} fill={color} opacity={0.14} />
      <Circle cx={x} cy={y} r={radius + 10} fill={color} opacity={0.26} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </>
  );
}

export function Moon() {
  return <Path d="M338 12A19 19 0 1 0 356 40A16 16 0 0 1 338 12Z" fill={usePalette().moon} />;
}

type CloudProps = Position & { scale: number; color?: string; opacity?: number };

export function Cloud({ x, y, scale, color = WHITE, opacity = 1 }: CloudProps) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M16 40A16 16 0 0 1 18 8.2A22 22 0 0 1 58 6A17.2 17.2 0 0 1 68 40Z"
      fill={color}
      opacity={opacity}
    />
  );
}

export function StormClouds() {
  return (
    <>
      <Cloud x={322} y={8} scale={0.56} color="#8799AE" />
      <Cloud x={296} y={-2} scale={0.68} color="#667B94" />
    </>
  );
}

export function Sparkle({ x, y, radius, color = WHITE }: Sized & { color?: string }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${radius})`}
      d="M0 -1Q0 0 1 0Q0 0 0 1Q0 0 -1 0Q0 0 0 -1Z"
      fill={color}
    />
  );
}

export function Star(props: Sized) {
  return <Sparkle {...props} color={usePalette().star} />;
}

export function Thermometer({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-6 30V6A6 6 0 0 1 6 6V30A10 10 0 1 1 -6 30Z" fill={WHITE} stroke="#667B94" strokeWidth={2} />
      <Path d="M0 38V24" stroke="#3B86F0" strokeWidth={4} strokeLinecap="round" />
      <Circle cy={38} r={5.5} fill="#3B86F0" />
    </G>
  );
}

export function Bubble({ x, y, radius }: Sized) {
  return <Circle cx={x} cy={y} r={radius} fill={WHITE} fillOpacity={0.45} stroke={WHITE} strokeWidth={1.5} />;
}

export function RainDrops() {
  return (
    <Path
      d="M308 31l-3 9M322 37l-3 9M336 35l-3 9M350 38l-3 9M334 50l-3 9M364 35l-3 9M358 54l-3 9"
      stroke={usePalette().rainChanceBar}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
  );
}

export function Snowflake({ x, y, radius }: Sized) {
  const stroke = usePalette().frost;
  const arm = `M0 ${-radius}V${radius}`;
  const branches = `M${-radius / 4} ${-radius * 0.85}L0 ${-radius * 0.55}L${radius / 4} ${-radius * 0.85}`;
  const hasBranches = radius > 8;
  return (
    <G
      transform={`translate(${x} ${y})`}
      stroke={stroke}
      strokeWidth={hasBranches ? 2.2 : 1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    >
      {[0, 60, 120, 180, 240, 300].map((angle) => (
        <Path key={angle} transform={`rotate(${angle})`} d={hasBranches ? arm + branches : arm} />
      ))}
    </G>
  );
}

export function WindLines({ x, y }: Position) {
  return (
    <Path
      transform={`translate(${x} ${y})`}
      d="M8 14H44A7 7 0 1 0 37.5 4.5M0 24H62A8 8 0 1 0 54.5 13.5M14 34H42A6 6 0 1 1 36.5 42.5"
      stroke={usePalette().wind}
      strokeWidth={3}
      strokeLinecap="round"
      fill="none"
    />
  );
}

export function Leaf({ x, y, angle }: Position & { angle: number }) {
  return <Path transform={`translate(${x} ${y}) rotate(${angle})`} d="M-7 0Q0 -7 7 0Q0 7 -7 0Z" fill="#E39A2D" />;
}
