import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../base/AppText';
import { getY, GRID_FRACTIONS } from './geometry';

const LABEL_HEIGHT = 20;

type TimelineAxisProps = { side: 'left' | 'right'; color: ColorName; formatLabel: (fraction: number) => string };

/** A fixed axis beside the scrolling chart. It is as wide as its widest label. */
export function TimelineAxis({ side, color, formatLabel }: TimelineAxisProps) {
  const labelGap = getY(0) - getY(GRID_FRACTIONS[1] ?? 0) - LABEL_HEIGHT;
  return (
    <View aria-hidden style={[styles[side], { paddingTop: getY(1) - LABEL_HEIGHT / 2, gap: labelGap }]}>
      {[...GRID_FRACTIONS].reverse().map((fraction) => (
        <View key={fraction} style={styles.label}>
          <AppText variant="axis" color={color}>
            {formatLabel(fraction)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  left: { alignItems: 'flex-end', paddingRight: 5 },
  right: { alignItems: 'flex-start', paddingLeft: 5 },
  label: { height: LABEL_HEIGHT, justifyContent: 'center' },
});
