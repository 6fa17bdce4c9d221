// Time zone and daylight faults that other weather apps shipped, through the store, the real clients and loopback HTTP.
import { DAY_MS, HOUR_MS } from '../../src/domain/localTime';
import type { Store } from '../../src/state/createStore';
import { parseLocalTime } from '../fixtures/buildForecast';
import { MADRID, PORTLAND, TROMSO } from '../fixtures/places';
import { launchStore } from '../support/createTestStore';
import { getToday } from './getToday';
import { startLoopbackServices } from './startLoopbackServices';

function getDates({ state }: Store): string[] | undefined {
  return state.advice?.assessments.map(({ date }) => date);
}

describe.each(['weatherApi', 'metNorway'] as const)('%s', (onlyProvider) => {
  test("a place in Los Angeles has its own dates and times when the phone's date in London is a day later", async () => {
    const locale = { timeZone: 'Europe/London' };

    const store = await launchStore(await startLoopbackServices({ onlyProvider, now: '17:00', locale }));

    expect(getDates(store)).toEqual(['2026-05-12', '2026-05-13', '2026-05-14']);
    expect(getToday(store).window?.start).toBe('2026-05-13T00:00:00.000Z');
    expect(store.state.advice?.place.tz).toBe(PORTLAND.tz);
  });

  test('Tromsø on 21 June has windows all day', async () => {
    const weather = { place: TROMSO, date: '2026-06-21', sun: 'calculated' as const };

    const store = await launchStore(await startLoopbackServices({ onlyProvider, weather, now: '00:00' }));

    expect(getToday(store)).toMatchObject({
      window: { start: parseLocalTime('00:00', weather) },
      latestStart: parseLocalTime('22:30', weather),
      daylight: { hasSunrise: false, hasSunset: false },
    });
  });

  test('Tromsø on 21 December has no daylight', async () => {
    const weather = { place: TROMSO, date: '2026-12-21', sun: 'calculated' as const };

    const store = await launchStore(await startLoopbackServices({ onlyProvider, weather }));

    expect(getToday(store)).toMatchObject({ verdict: 'not_today', window: null, daylight: null });
    expect(getToday(store).reasons[0]).toEqual({ factor: 'daylight', cause: 'polar_night' });
  });

  describe('Madrid, where the clocks go back on 2026-10-25', () => {
    const weather = { place: MADRID, date: '2026-10-24', overrides: { '+1 11:00': { precipMm: 0.3 } } };

    test('no hour is shifted', async () => {
      const store = await launchStore(await startLoopbackServices({ onlyProvider, weather }));

      expect(store.state.advice?.assessments[1]?.rainPeriods).toEqual([
        { start: '2026-10-25T10:00:00.000Z', end: '2026-10-25T11:00:00.000Z' },
      ]);
    });

    test('the outlook across the change is 24 real hours', async () => {
      const { window, outlook } = getToday(await launchStore(await startLoopbackServices({ onlyProvider, weather })));

      expect(Date.parse(outlook?.spanEnd ?? '') - Date.parse(window?.end ?? '')).toBe(DAY_MS);
      expect(outlook?.hours).toHaveLength(DAY_MS / HOUR_MS);
    });
  });

  describe('fetched at 23:50 and opened at 00:10', () => {
    async function launchAfterMidnight() {
      const settings = { notifyEnabled: true };
      // Four days, so that the outlook of 14 May is complete and the day can be good.
      const weather = { hourCount: 96 };
      const services = await startLoopbackServices({
        onlyProvider,
        weather,
        weatherApiDayCount: '4',
        now: '23:50',
        settings,
      });
      await launchStore(services);
      services.setLocalTime('+1 00:10');
      return { services, store: await launchStore(services) };
    }

    test('today is the new date, without another request', async () => {
      const { services, store } = await launchAfterMidnight();

      expect(getDates(store)).toEqual(['2026-05-13', '2026-05-14', '2026-05-15']);
      expect(services.weatherService.requests).toHaveLength(1);
    });

    test("the notification is for the day after the new date, on the new date's evening", async () => {
      const { services } = await launchAfterMidnight();

      expect(services.notifications.pending).toMatchObject([
        { forDate: '2026-05-14', triggerAt: new Date(parseLocalTime('+1 19:00')) },
      ]);
    });
  });
});
