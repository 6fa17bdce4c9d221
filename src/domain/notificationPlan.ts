import type { Assessment, WindowAssessment } from './advice/types';
import { addDays, getInstantMs } from './localTime';

type NotificationInput = {
  assessments: readonly Assessment[];
  /** HH:mm on the phone's clock. */
  notifyTime: string;
  phoneTimeZone: string;
  nowMs: number;
  /** The last date whose notification was delivered. */
  announcedDate: string | null;
};

export type NotificationPlan = { day: WindowAssessment; triggerMs: number };

/** Selects the first later good day whose trigger, on the date before it, is ahead and precedes its window. */
export function planNotification(input: NotificationInput): NotificationPlan | null {
  for (const day of input.assessments) {
    if (day.isToday || day.verdict !== 'good' || !day.window || day.date === input.announcedDate) continue;
    const triggerMs = getInstantMs(addDays(day.date, -1), input.notifyTime, input.phoneTimeZone);
    if (triggerMs > input.nowMs && triggerMs < Date.parse(day.window.start)) return { day, triggerMs };
  }
  return null;
}
