import { StyleSheet, View } from 'react-native';
import type { WindowAssessment } from '../../domain/advice/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeAlternativeWindow, describeWindow } from '../../i18n/describeWindow';
import { usePalette } from '../../theme/PaletteContext';
import { AppText } from '../base/AppText';
import { Row } from '../base/Row';

/** The window or stretch, its caption and the alternative window. `isCompact` is for a day card. */
export function WindowSummary({ day, isCompact = false }: { day: WindowAssessment; isCompact?: boolean }) {
  const format = useFormatter();
  const palette = usePalette();
  const { prefix, figure, caption, isFollowedByRain } = describeWindow(format, day);
  const alternative = describeAlternativeWindow(format, day);
  const [figureVariant, rainFollowsVariant] = isCompact
    ? (['figure', 'heading'] as const)
    : (['title', 'figure'] as const);
  return (
    <View>
      <Row accessible wrap gap={6} align="baseline">
        {prefix !== null && <AppText variant="rowTitle">{prefix}</AppText>}
        <AppText
          variant={isFollowedByRain ? rainFollowsVariant : figureVariant}
          color={isFollowedByRain || day.rule === 'better_day' ? 'textMuted' : 'text'}
        >
          {figure}
        </AppText>
      </Row>
      {caption !== null && (
        <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted">
          {caption}
        </AppText>
      )}
      {alternative !== null && (
        <View style={[styles.alternative, { backgroundColor: palette.goodBackground }]}>
          <AppText variant="notice" color="good">
            {alternative}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alternative: { marginTop: 4, borderRadius: 12, paddingVertical: 6, paddingHorizontal: 10 },
});
