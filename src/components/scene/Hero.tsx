import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/FormatterContext';
import { LAYOUT } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { useAnnouncement } from '../base/useAnnouncement';
import { Scene, SCENE_CORNER, type SceneName } from './Scene';

type HeroProps = {
  headline: string;
  summary: string;
  scene: SceneName;
  toolbar?: ReactNode;
  /** Whether a change of the text is spoken by the screen reader. */
  isLive?: boolean;
};

export function Hero({ headline, summary, scene, toolbar, isLive = false }: HeroProps) {
  const spokenText = useFormatter().t('verdict.announcement', { headline, summary });
  useAnnouncement(spokenText, isLive);
  return (
    <View>
      {/* Screen readers go by position, so this element starts at the top to be read before the toolbar. */}
      <View accessible role="heading" aria-label={spokenText} style={StyleSheet.absoluteFill} />
      {toolbar}
      <View style={styles.text}>
        <AppText variant="verdict" accessible={false} importantForAccessibility="no" style={styles.headline}>
          {headline}
        </AppText>
        <AppText variant="summary" accessible={false} importantForAccessibility="no" style={styles.summary}>
          {summary}
        </AppText>
      </View>
      <Scene name={scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingLeft: LAYOUT.textMargin,
    paddingTop: 6,
    gap: 2,
    marginBottom: -SCENE_CORNER.height,
    pointerEvents: 'none',
  },
  headline: { paddingRight: LAYOUT.textMargin },
  summary: { paddingRight: SCENE_CORNER.width, minHeight: SCENE_CORNER.height },
});
