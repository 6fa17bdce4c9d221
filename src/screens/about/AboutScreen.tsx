import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { InfoRow } from '../../components/base/InfoRow';
import { ListGroup } from '../../components/base/ListGroup';
import { PressableRow } from '../../components/base/ListRow';
import { BackHeader, Screen } from '../../components/base/Screen';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeRules } from '../../i18n/describeRules';
import { useStore } from '../../state/StoreContext';
import { openLink } from '../common/links';

const LIMITS = [
  ['car', 'EyeOff'],
  ['air', 'Flower2'],
  ['rules', 'Scale'],
  ['dirt', 'Bird'],
] as const;

const RULES = [
  ['daylight', 'Sunrise'],
  ['rain', 'CloudRain'],
  ['cold', 'Snowflake'],
  ['wind', 'Wind'],
  ['heat', 'Sun'],
  ['outlook', 'Clock'],
  ['strategy', 'Sparkles'],
] as const;

const RECIPIENTS = [
  ['device', 'ShieldCheck'],
  ['weather', 'Cloud'],
  ['ads', 'Megaphone'],
  ['store', 'Store'],
] as const;

const CREDITS = [
  ['weatherApi', 'Cloud'],
  ['metNorway', 'CloudDrizzle'],
  ['geoNames', 'Globe'],
] as const;

export function AboutScreen() {
  const navigation = useNavigation();
  const { appVersion } = useStore().services;
  const format = useFormatter();
  const { t } = format;
  const ruleTexts = describeRules(format);
  return (
    <Screen header={<BackHeader title={t('about.title')} onBack={navigation.goBack} />}>
      <Card title={t('about.limits.heading')} style={styles.card}>
        {LIMITS.map(([name, icon]) => (
          <InfoRow
            key={name}
            icon={icon}
            tone="workable"
            title={t(`about.limits.${name}.title`)}
            text={t(`about.limits.${name}.text`)}
          />
        ))}
      </Card>
      <Card title={t('about.rules.heading')} style={styles.card}>
        {RULES.map(([name, icon]) => (
          <InfoRow key={name} icon={icon} tone="accent" title={t(`about.rules.${name}.title`)} text={ruleTexts[name]} />
        ))}
      </Card>
      <Card title={t('about.privacy.heading')} style={styles.card}>
        {RECIPIENTS.map(([name, icon]) => (
          <InfoRow
            key={name}
            icon={icon}
            tone="good"
            title={t(`about.privacy.${name}.title`)}
            text={t(`about.privacy.${name}.text`)}
          />
        ))}
      </Card>
      <Card title={t('about.disclaimer.heading')}>
        <AppText variant="body">{t('about.disclaimer.text')}</AppText>
      </Card>
      <ListGroup title={t('about.credits.heading')}>
        {CREDITS.map(([name, icon]) => (
          <PressableRow
            key={name}
            role="link"
            icon={icon}
            title={t(`about.credits.${name}.title`)}
            subtitle={t(`about.credits.${name}.text`)}
            trailingIcon="ExternalLink"
            onPress={() => openLink(name)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textMuted" style={styles.version}>
        {t('about.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 }, version: { textAlign: 'center', paddingTop: 4 } });
