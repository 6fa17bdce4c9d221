import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { IconTile } from '../../components/base/InfoRow';
import { Row } from '../../components/base/Row';
import { Touchable } from '../../components/base/Touchable';
import type { IconName } from '../../components/base/icons';
import { usePalette } from '../../theme/PaletteContext';

type ChoiceCardProps = {
  icon: IconName;
  title: string;
  text: string;
  onPress: () => void;
  /** Makes the card a radio button. */
  isSelected?: boolean;
  isBusy?: boolean;
};

function Indicator({ isSelected, isBusy }: Pick<ChoiceCardProps, 'isSelected' | 'isBusy'>) {
  const palette = usePalette();
  if (isBusy) return <ActivityIndicator color={palette.accent} />;
  if (isSelected === undefined) return <Icon name="ChevronRight" color="textMuted" />;
  return <Icon name={isSelected ? 'CircleCheck' : 'Circle'} size={24} color={isSelected ? 'accent' : 'textMuted'} />;
}

export function ChoiceCard({ icon, title, text, onPress, isSelected, isBusy }: ChoiceCardProps) {
  return (
    <Touchable
      label={title}
      accessibilityHint={text}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
    >
      <Card outlineColor={isSelected || isBusy ? 'accent' : undefined} style={styles.card}>
        <Row gap={14}>
          <IconTile icon={icon} tone="accent" size={52} />
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="body" color="textMuted">
              {text}
            </AppText>
          </View>
          <Indicator isSelected={isSelected} isBusy={isBusy} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 18 }, text: { flex: 1 } });
