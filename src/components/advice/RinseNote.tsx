import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/FormatterContext';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Row';

export function RinseNote() {
  return (
    <Row gap={12} align="flex-start" style={styles.note}>
      <Icon name="Bird" color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {useFormatter().t('common.rinseNote')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 8, paddingVertical: 2 } });
