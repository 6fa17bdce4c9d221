import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Interval } from '../../domain/interval';
import { usePalette } from '../../theme/PaletteContext';
import { getFraction, toPercent } from './timeScale';

type GapDashesProps = { gaps: Interval[]; bounds: Interval; height: number };

/** A dashed line over each range without a forecast, along the bottom `height` points of a view that spans `bounds`. */
export function GapDashes({ gaps, bounds, height }: GapDashesProps) {
  const palette = usePalette();
  if (gaps.length === 0) return null;
  return (
    <View testID="forecast-gap" style={styles.layer}>
      <Svg width="100%" height={height}>
        {gaps.map((gap) => (
          <Line
            key={gap.startMs}
            x1={toPercent(getFraction(gap.endMs, bounds))}
            x2={toPercent(getFraction(gap.startMs, bounds))}
            y1={height / 2}
            y2={height / 2}
            stroke={palette.rainFollowsBand}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
