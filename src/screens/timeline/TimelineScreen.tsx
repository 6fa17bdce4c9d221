import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Screen, ScreenTitle } from '../../components/base/Screen';
import { playSelectionHaptic } from '../../components/base/haptics';
import { HourCard } from '../../components/timeline/HourCard';
import { TimelineChart } from '../../components/timeline/TimelineChart';
import { containsInstant } from '../../domain/interval';
import { buildTimeline, type Timeline } from '../../domain/timeline';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeHourForScreenReader, describeTimeline } from '../../i18n/describeTimeline';
import { useAppState } from '../../state/StoreContext';
import { ForecastNotices, ProviderCredit, StatusLine } from '../common/ForecastStatus';
import { MissingAdviceCard } from '../common/MissingAdviceCard';
import { usePullToRefresh } from '../common/usePullToRefresh';

const SKELETON_HEIGHTS = [230, 60];

/** The selection is an instant, so that it stays on its hour as the timeline moves with the clock. */
function HourExplorer({ timeline }: { timeline: Timeline }) {
  const format = useFormatter();
  const [selectedMs, setSelectedMs] = useState(timeline.startMs);
  const { hours } = timeline;
  const selectedIndex = Math.max(
    0,
    hours.findIndex((hour) => containsInstant(hour, selectedMs)),
  );
  const selectedHour = hours[selectedIndex];

  const selectHour = useCallback(
    (index: number) => {
      const hour = hours[index];
      if (!hour) return;
      playSelectionHaptic();
      setSelectedMs(hour.startMs);
    },
    [hours],
  );

  function stepHour(offset: number) {
    const hour = hours[selectedIndex + offset];
    if (hour) AccessibilityInfo.announceForAccessibility(describeHourForScreenReader(format, hour));
    selectHour(selectedIndex + offset);
  }

  if (!selectedHour) return null;
  return (
    <>
      <TimelineChart
        timeline={timeline}
        selectedHour={selectedHour}
        selectedIndex={selectedIndex}
        onSelect={selectHour}
      />
      <HourCard
        hour={selectedHour}
        hasPrevious={selectedIndex > 0}
        hasNext={selectedIndex < hours.length - 1}
        onStep={stepHour}
      />
    </>
  );
}

export function TimelineScreen() {
  const format = useFormatter();
  const { advice } = useAppState();
  const refresh = usePullToRefresh();
  const timeline = useMemo(() => advice && buildTimeline(advice, advice.assessments), [advice]);
  const title = (
    <ScreenTitle
      title={format.t('timeline.title')}
      subtitle={timeline ? describeTimeline(format, timeline) : undefined}
    >
      <StatusLine color="textMuted" />
    </ScreenTitle>
  );
  return (
    <Screen isTab hero={title} refresh={refresh}>
      <ForecastNotices />
      {timeline ? <HourExplorer timeline={timeline} /> : <MissingAdviceCard skeletonHeights={SKELETON_HEIGHTS} />}
      <ProviderCredit />
    </Screen>
  );
}
