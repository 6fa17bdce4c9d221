import { area, curveMonotoneX, line } from 'd3-shape';
import { memo } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import type { Interval } from '../../domain/interval';
import type { Timeline, TimelineHour } from '../../domain/timeline';
import { usePalette } from '../../theme/PaletteContext';
import { QUALITY_COLORS } from '../../theme/tones';
import {
  BAND_TOP,
  BAR_WIDTH,
  CHART_HEIGHT,
  CHART_WIDTH,
  COLUMN_WIDTH,
  getHorizontalExtent,
  getX,
  getY,
  GRID_FRACTIONS,
  PLOT_BOTTOM,
} from './geometry';

const BAND_OPACITY = 0.4;
/** Lower, so that this grey band is not mistaken for the night. */
const RAIN_FOLLOWS_OPACITY = 0.14;
const UNKNOWN_BAR_HEIGHT = 12;

type PlotProps = { timeline: Timeline; rainScaleMm: number };

function Backdrop({ timeline }: Pick<PlotProps, 'timeline'>) {
  const palette = usePalette();
  const getFrame = (interval: Interval) => ({
    ...getHorizontalExtent(interval, timeline),
    y: BAND_TOP,
    height: PLOT_BOTTOM - BAND_TOP,
  });
  return (
    <>
      {timeline.nights.map((night) => (
        <Rect key={night.startMs} {...getFrame(night)} fill={palette.nightBand} />
      ))}
      {timeline.bands.map((band) => (
        <Rect
          key={band.startMs}
          {...getFrame(band)}
          rx={6}
          fill={palette[QUALITY_COLORS[band.quality].band]}
          fillOpacity={band.quality === 'rain_follows' ? RAIN_FOLLOWS_OPACITY : BAND_OPACITY}
          stroke={palette[QUALITY_COLORS[band.quality].band]}
        />
      ))}
      {timeline.gaps.map((gap) => (
        <Rect
          key={gap.startMs}
          {...getFrame(gap)}
          rx={6}
          fill={palette.surface}
          stroke={palette.rainFollowsBand}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      ))}
      {GRID_FRACTIONS.map(getY).map((y) => (
        <Line key={y} x1={0} x2={CHART_WIDTH} y1={y} y2={y} stroke={palette.textMuted} strokeOpacity={0.2} />
      ))}
    </>
  );
}

/** A missing chance is a dashed outline, so that it cannot be read as 0%. */
function ChanceBar({ x, chancePct }: { x: number; chancePct: number | null }) {
  const palette = usePalette();
  const frame = { x: x + (COLUMN_WIDTH - BAR_WIDTH) / 2, width: BAR_WIDTH, rx: 4 };
  if (chancePct === null) {
    const y = PLOT_BOTTOM - UNKNOWN_BAR_HEIGHT;
    return (
      <Rect
        {...frame}
        y={y}
        height={UNKNOWN_BAR_HEIGHT}
        fill="none"
        stroke={palette.textMuted}
        strokeOpacity={0.6}
        strokeDasharray="3 3"
      />
    );
  }
  const y = getY(chancePct / 100);
  return <Rect {...frame} y={y} height={PLOT_BOTTOM - y} fill={palette.rainChanceBar} opacity={0.6} />;
}

function Rainfall({ timeline, rainScaleMm }: PlotProps) {
  const { rainfallLine, rainChanceBar } = usePalette();
  const isForecast = (hour: TimelineHour) => hour.weather !== null;
  const getCenterX = (hour: TimelineHour) => getX(hour.startMs, timeline) + COLUMN_WIDTH / 2;
  const getAmountY = (hour: TimelineHour) => getY((hour.weather?.values.precipMm ?? 0) / rainScaleMm);
  const areaPath = area(getCenterX, PLOT_BOTTOM, getAmountY).defined(isForecast).curve(curveMonotoneX)(timeline.hours);
  const linePath = line(getCenterX, getAmountY).defined(isForecast).curve(curveMonotoneX)(timeline.hours);
  return (
    <>
      <Path d={areaPath ?? ''} fill={rainChanceBar} opacity={0.22} />
      <Path d={linePath ?? ''} fill="none" stroke={rainfallLine} strokeWidth={2.5} strokeLinecap="round" />
    </>
  );
}

/** The shapes that do not depend on the selected hour. */
export const TimelinePlot = memo(function TimelinePlot({ timeline, rainScaleMm }: PlotProps) {
  return (
    <Svg width={CHART_WIDTH} height={CHART_HEIGHT}>
      <Backdrop timeline={timeline} />
      {timeline.hours.map(
        ({ startMs, weather }) =>
          weather && <ChanceBar key={startMs} x={getX(startMs, timeline)} chancePct={weather.chancePct} />,
      )}
      <Rainfall timeline={timeline} rainScaleMm={rainScaleMm} />
    </Svg>
  );
});
