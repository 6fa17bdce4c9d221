import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePalette } from '../../theme/PaletteContext';
import type { SkyName } from '../../theme/colors';
import { LAYOUT } from '../../theme/tokens';
import { Sky } from '../scene/Sky';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Row';

type ScreenProps = {
  children: ReactNode;
  /** Scrolls with the content, at the full width of the screen. */
  hero?: ReactNode;
  /** Fixed above and below the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  sky?: SkyName;
  /** True on a tab, where the tab bar already clears the home indicator. */
  isTab?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
};

export function Screen({ children, hero, header, footer, sky, isTab = false, refresh }: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const frame = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const refreshControl = refresh && (
    <RefreshControl
      {...refresh}
      tintColor={palette.text}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
  return (
    <View style={[styles.screen, frame, { backgroundColor: palette.background }]}>
      {sky && <Sky name={sky} topInset={insets.top} heroHeight={heroHeight} />}
      {header}
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: LAYOUT.screenMargin + (footer ? 0 : bottomInset) }}
      >
        <View onLayout={sky && ((event) => setHeroHeight(event.nativeEvent.layout.height))}>{hero}</View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer && <View style={{ paddingBottom: bottomInset }}>{footer}</View>}
    </View>
  );
}

export function ScreenTitle({ title, subtitle, children }: { title: string; subtitle?: string; children?: ReactNode }) {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText variant="body">{subtitle}</AppText>}
      {children}
    </View>
  );
}

export function BackHeader({ title, onBack }: { title: string; onBack: () => void }) {
  const { t } = useFormatter();
  return (
    <Row gap={0} style={styles.backHeader}>
      <IconButton isPlain icon="ChevronLeft" label={t('common.back')} onPress={onBack} />
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: LAYOUT.screenMargin, gap: LAYOUT.gap },
  title: { paddingHorizontal: LAYOUT.textMargin, paddingTop: 6, paddingBottom: 10, gap: 1 },
  backHeader: { paddingLeft: 6, paddingRight: LAYOUT.screenMargin, paddingVertical: 4 },
});
