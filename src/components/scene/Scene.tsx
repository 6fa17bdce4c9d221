import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Car } from './Car';
import {
  Bubble,
  Cloud,
  Leaf,
  Moon,
  RainDrops,
  Snowflake,
  Sparkle,
  Star,
  StormClouds,
  Sun,
  Thermometer,
  WindLines,
} from './elements';

const WIDTH = 390;
const TOP = -10;
const HEIGHT = 120;

/** The artwork is drawn in the top `height` points only within the right `width` points; text may use the rest. */
export const SCENE_CORNER = { height: 50, width: 112 };

const distantCloud = <Cloud x={84} y={60} scale={0.55} opacity={0.7} />;

const WEATHER = {
  good: (
    <>
      <Sun x={332} y={34} radius={19} color="#FFE27A" />
      {distantCloud}
      <Sparkle x={199} y={55} radius={9} />
      <Sparkle x={219} y={46} radius={4} />
      <Sparkle x={356} y={66} radius={7} />
      <Bubble x={172} y={80} radius={8} />
      <Bubble x={160} y={62} radius={5} />
      <Bubble x={180} y={60} radius={3.5} />
    </>
  ),
  heat: <Sun x={336} y={36} radius={23} color="#FFAA2B" />,
  partlyCloudy: (
    <>
      <Sun x={340} y={30} radius={16} color="#FFC23D" />
      <Cloud x={300} y={26} scale={0.55} opacity={0.95} />
      {distantCloud}
    </>
  ),
  cloudy: (
    <>
      <Cloud x={304} y={14} scale={0.65} opacity={0.8} />
      {distantCloud}
    </>
  ),
  overcast: (
    <>
      <G transform="translate(0 12)">
        <StormClouds />
      </G>
      {distantCloud}
    </>
  ),
  cold: (
    <>
      <Cloud x={300} y={16} scale={0.55} opacity={0.9} />
      <Thermometer x={356} y={10} />
      {distantCloud}
    </>
  ),
  rain: (
    <>
      <StormClouds />
      <RainDrops />
      {distantCloud}
    </>
  ),
  snow: (
    <>
      <StormClouds />
      <Snowflake x={308} y={37} radius={4.5} />
      <Snowflake x={327} y={46} radius={5} />
      <Snowflake x={346} y={41} radius={4} />
      <Snowflake x={365} y={45} radius={5} />
      <Snowflake x={348} y={59} radius={4.5} />
      {distantCloud}
    </>
  ),
  frost: (
    <>
      <Snowflake x={336} y={30} radius={19} />
      <Snowflake x={368} y={58} radius={6} />
      <Snowflake x={164} y={66} radius={10} />
      <Snowflake x={128} y={84} radius={5} />
    </>
  ),
  wind: (
    <>
      <WindLines x={296} y={6} />
      <WindLines x={96} y={52} />
      <Leaf x={366} y={50} angle={-30} />
      <Leaf x={174} y={88} angle={25} />
    </>
  ),
  night: (
    <>
      <Moon />
      <Star x={82} y={70} radius={4} />
      <Star x={122} y={54} radius={3} />
      <Star x={160} y={70} radius={3.5} />
      <Star x={372} y={2} radius={3} />
    </>
  ),
} satisfies Record<string, ReactNode>;

export type SceneName = keyof typeof WEATHER;

/** Anchored at the right edge, so a narrow screen crops the sky and never the car. */
export const Scene = memo(function Scene({ name }: { name: SceneName }) {
  return (
    <View aria-hidden testID={`scene-${name}`} style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 ${TOP} ${WIDTH} ${HEIGHT}`}>
        {WEATHER[name]}
        <Car />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { height: HEIGHT, alignItems: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
});
