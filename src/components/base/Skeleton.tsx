import { View, type DimensionValue } from 'react-native';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { Card } from './Card';

function SkeletonBar({ width, height }: { width: DimensionValue; height: number }) {
  return <View style={{ width, height, borderRadius: 8, backgroundColor: usePalette().trackBackground }} />;
}

/** One placeholder card for each of `bodyHeights`. */
export function SkeletonCards({ bodyHeights }: { bodyHeights: number[] }) {
  const { t } = useFormatter();
  return (
    <View accessible role="progressbar" aria-label={t('status.loading')} style={{ gap: LAYOUT.gap }}>
      {bodyHeights.map((bodyHeight, index) => (
        <Card key={index}>
          <SkeletonBar width="30%" height={14} />
          <SkeletonBar width="58%" height={30} />
          <SkeletonBar width="100%" height={bodyHeight} />
          <SkeletonBar width="44%" height={14} />
        </Card>
      ))}
    </View>
  );
}
