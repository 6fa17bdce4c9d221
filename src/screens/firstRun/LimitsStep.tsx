import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/base/Card';
import { InfoRow } from '../../components/base/InfoRow';
import { useFormatter } from '../../i18n/FormatterContext';
import { StepLayout } from './StepLayout';

const LIMITS = [
  { name: 'weather', icon: 'EyeOff' },
  { name: 'dirt', icon: 'Bird' },
  { name: 'privacy', icon: 'ShieldCheck' },
] as const;

export function LimitsStep() {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const action = { label: t('firstRun.limits.action'), onPress: () => navigation.navigate('FirstRunMode') };
  return (
    <StepLayout step="limits" scene="good" action={action}>
      <Card title={t('firstRun.limits.heading')}>
        {LIMITS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            tone="accent"
            title={t(`firstRun.limits.${name}.title`)}
            text={t(`firstRun.limits.${name}.text`)}
          />
        ))}
      </Card>
    </StepLayout>
  );
}
