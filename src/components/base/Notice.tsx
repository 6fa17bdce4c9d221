import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import { AppText } from './AppText';
import type { Appearance } from './Badge';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { getWrappingStyle, Row } from './Row';

/** The border keeps a notice distinct from a sky of the same tone. */
const BORDER_ALPHA = '2E';

type NoticeProps = Appearance & { text: string; action?: { label: string; onPress: () => void } };

export function Notice({ text, icon, tone, action }: NoticeProps) {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  const colors = { backgroundColor: palette[background], borderColor: palette[foreground] + BORDER_ALPHA };
  return (
    <Row gap={10} style={[styles.notice, colors]}>
      <Icon name={icon} color={foreground} />
      <Row wrap gap={12} style={styles.content}>
        <AppText variant="notice" color={foreground} style={styles.text}>
          {text}
        </AppText>
        {action && <TextButton {...action} color={foreground} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: LAYOUT.touchTarget,
    borderRadius: LAYOUT.cardRadius,
    borderWidth: 1,
    paddingVertical: 10,
    paddingHorizontal: LAYOUT.cardPaddingHorizontal,
  },
  content: { flex: 1 },
  text: getWrappingStyle(200),
});
