import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import { AppText } from './AppText';
import type { Appearance } from './Badge';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';

type NoticeProps = Appearance & { text: string; action?: { label: string; onPress: () => void } };

export function Notice({ text, icon, tone, action }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: usePalette()[background] }]}>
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
    paddingVertical: 11,
    paddingHorizontal: LAYOUT.cardPaddingHorizontal,
  },
  content: { flex: 1 },
  text: { flexGrow: 1, flexBasis: 200 },
});
