import { WINDOW_QUALITIES } from '../../domain/advice/bands';
import type { WindowQuality } from '../../domain/advice/types';
import type { Formatter } from '../../i18n/formatter';
import { QUALITY_COLORS } from '../../theme/tones';
import type { LegendItem } from '../base/Legend';

/** One item for each quality that occurs in `bands`. */
export function listQualityLegendItems({ t }: Formatter, bands: { quality: WindowQuality }[]): LegendItem[] {
  const qualities = WINDOW_QUALITIES.filter((quality) => bands.some((band) => band.quality === quality));
  return qualities.map((quality) => ({ label: t(`legend.${quality}`), color: QUALITY_COLORS[quality].band }));
}
