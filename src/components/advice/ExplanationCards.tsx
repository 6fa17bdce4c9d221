import type { Assessment, WindowAssessment, WindowConditions } from '../../domain/advice/types';
import type { WashMode } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeConditions, describeReason, describeTip } from '../../i18n/describeReason';
import { Card } from '../base/Card';
import { InfoRow } from '../base/InfoRow';
import { getReasonAppearance, TIP_ICONS } from './appearance';

export function ConditionsCard({ conditions, washMode }: { conditions: WindowConditions; washMode: WashMode }) {
  const format = useFormatter();
  const { text, fix } = describeConditions(format, conditions, washMode);
  return (
    <Card title={format.t('reason.title.none')}>
      <InfoRow icon="Thermometer" tone="good" title={text} text={fix} />
    </Card>
  );
}

export function ReasonsCard({ day, recommended }: { day: Assessment; recommended: WindowAssessment | undefined }) {
  const format = useFormatter();
  return (
    <Card title={format.t(day.verdict === 'good' ? 'reason.title.avoidable' : 'reason.title.obstacles')}>
      {day.reasons.map((reason, index) => {
        const { text, fix } = describeReason({ format, day, recommended }, reason);
        return <InfoRow key={index} title={text} text={fix} {...getReasonAppearance(reason, day)} />;
      })}
    </Card>
  );
}

export function TipsCard({ day }: { day: Assessment }) {
  const format = useFormatter();
  if (day.tips.length === 0) return null;
  return (
    <Card title={format.t('tip.title')}>
      {day.tips.map((tip) => {
        const { text, fix } = describeTip(format, tip, day.date);
        return <InfoRow key={tip.kind} icon={TIP_ICONS[tip.kind]} tone="accent" title={text} text={fix} />;
      })}
    </Card>
  );
}
