import { StyleSheet, TextInput } from 'react-native';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Row';
import { Touchable } from '../../components/base/Touchable';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT, TYPOGRAPHY } from '../../theme/tokens';

const { fontFamily, fontSize, maxScale } = TYPOGRAPHY.summary;

export function SearchField({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const palette = usePalette();
  const { t } = useFormatter();
  return (
    <Row gap={10} style={[styles.field, { backgroundColor: palette.surface, borderColor: palette.accent }]}>
      <Icon name="Search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palette.textMuted}
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={maxScale}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <Touchable label={t('search.clear')} onPress={() => onChange('')} style={styles.clear}>
          <Icon name="CircleX" color="textMuted" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: LAYOUT.screenMargin,
    marginBottom: LAYOUT.gap,
    paddingLeft: 14,
    borderRadius: 16,
    borderWidth: 2,
  },
  input: { flex: 1, minHeight: 48, fontFamily, fontSize },
  clear: { width: LAYOUT.touchTarget, height: LAYOUT.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
