import { toIsoString } from '../../src/domain/localTime';
import { planNotification } from '../../src/domain/notificationPlan';
import { parseLocalTime } from '../fixtures/buildForecast';
import { PORTLAND } from '../fixtures/places';
import { assessForecast, RAIN, type AssessOptions } from '../support/assessForecast';

type PlanOptions = AssessOptions & { notifyTime?: string; phoneTimeZone?: string; announcedDate?: string };

/** Plans with four forecast days, so that the third day can be good. */
function getPlan({ now = '09:00', notifyTime = '19:00', phoneTimeZone = PORTLAND.tz, ...options }: PlanOptions = {}) {
  const plan = planNotification({
    assessments: assessForecast({ hourCount: 96, now, ...options }),
    notifyTime,
    phoneTimeZone,
    nowMs: Date.parse(parseLocalTime(now, options)),
    announcedDate: options.announcedDate ?? null,
  });
  return plan && { date: plan.day.date, trigger: toIsoString(plan.triggerMs) };
}

test('the first later good day is announced at notifyTime on the date before it', () => {
  expect(getPlan({ notifyTime: '20:30' })).toEqual({ date: '2026-05-13', trigger: parseLocalTime('20:30') });
});

test('a workable day is skipped', () => {
  const plan = getPlan({ overrides: { '+1 00:00..+2 00:00': { tempC: 5 } } });

  expect(plan).toEqual({ date: '2026-05-14', trigger: parseLocalTime('+1 19:00') });
});

test.each([
  ['18:59', '2026-05-13'],
  ['19:00', '2026-05-14'],
])('at %s the first day whose trigger is ahead is %s', (now, expectedDate) => {
  expect(getPlan({ now })?.date).toBe(expectedDate);
});

test('a day is announced once', () => {
  expect(getPlan({ announcedDate: '2026-05-13' })?.date).toBe('2026-05-14');
});

test('nothing is planned when only today is good', () => {
  expect(getPlan({ overrides: { '+1 14:00..+4 00:00': RAIN } })).toBeNull();
});

test('the trigger is on the clock of the phone', () => {
  expect(getPlan({ phoneTimeZone: 'Europe/London' })?.trigger).toBe('2026-05-12T18:00:00.000Z');
});

test('nothing is planned when the trigger would follow the start of the window', () => {
  expect(getPlan({ place: { ...PORTLAND, tz: 'Pacific/Auckland' }, phoneTimeZone: 'Pacific/Honolulu' })).toBeNull();
});
