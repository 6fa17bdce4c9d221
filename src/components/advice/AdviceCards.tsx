import type { Assessment, WindowAssessment } from '../../domain/advice/types';
import { STRATEGIES, type AdviceSettings, type Strategy } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeConflict, isSnowReason } from '../../i18n/describeVerdict';
import { describeOtherDayLink } from '../../i18n/describeWindow';
import { Notice } from '../base/Notice';
import { SegmentedControl } from '../base/SegmentedControl';
import { ConditionsCard, ReasonsCard, TipsCard } from './ExplanationCards';
import { OutlookCard } from './OutlookCard';
import { WindowCard } from './WindowCard';
import { getPrecipitationIcon } from './appearance';

type AdviceCardsProps = {
  day: Assessment;
  recommended: WindowAssessment | undefined;
  settings: AdviceSettings;
  onChangeStrategy: (strategy: Strategy) => void;
  onOpenDay: (date: string) => void;
};

function ConflictLine({ day }: { day: Assessment }) {
  const text = describeConflict(useFormatter(), day);
  if (text === null) return null;
  const icon = day.conflict === 'poor_now_dry_later' ? 'Clock' : getPrecipitationIcon(isSnowReason(day.reasons[0]));
  return <Notice text={text} icon={icon} tone={day.verdict} />;
}

function NextDayCards({ day }: { day: WindowAssessment }) {
  const { t, formatDayName } = useFormatter();
  const values = { day: formatDayName(day.date) };
  return (
    <>
      <WindowCard title={t('window.nextTitle', values)} day={day} />
      <OutlookCard title={t('outlook.titleForDay', values)} day={day} />
    </>
  );
}

function OwnDayCards({ day, recommended, settings, onChangeStrategy, onOpenDay }: AdviceCardsProps) {
  const format = useFormatter();
  const { t } = format;
  const rainFollowsTitle = t(day.isToday ? 'window.todayTitle' : 'window.rainFollowsTitle');
  const isAnotherDayAdvised = day.verdict === 'not_today' || day.rule === 'better_day';
  const link =
    recommended && isAnotherDayAdvised
      ? { label: describeOtherDayLink(format, recommended), onPress: () => onOpenDay(recommended.date) }
      : undefined;
  const strategyControl = day.isToday && day.window && (
    <SegmentedControl
      label={t('window.strategy.label')}
      options={STRATEGIES.map((value) => ({ value, label: t(`window.strategy.${value}`) }))}
      value={settings.strategy}
      onChange={onChangeStrategy}
    />
  );
  return (
    <>
      <WindowCard
        title={day.rule === 'rain_follows' ? rainFollowsTitle : t('window.title')}
        day={day}
        control={strategyControl}
        link={link}
      />
      {day.window && <OutlookCard title={t('outlook.title')} day={day} />}
    </>
  );
}

/** Everything below the hero, for Today and Day detail. Today without a window shows the recommended day's. */
export function AdviceCards(props: AdviceCardsProps) {
  const { day, recommended, settings } = props;
  const hasReasons = day.reasons.length > 0;
  return (
    <>
      <ConflictLine day={day} />
      {day.isToday && !day.window && recommended ? <NextDayCards day={recommended} /> : <OwnDayCards {...props} />}
      {hasReasons && <ReasonsCard day={day} recommended={recommended} />}
      <TipsCard day={day} />
      {!hasReasons && day.window && <ConditionsCard conditions={day.conditions} washMode={settings.washMode} />}
    </>
  );
}
