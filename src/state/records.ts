// The stored records: their schemas, defaults and encoding.
import { z } from 'zod';
import type { Forecast } from '../domain/forecast';
import { isKnownTimeZone } from '../domain/localTime';
import type { Place } from '../domain/place';
import {
  createDefaultSettings,
  DURATION_LIMITS,
  STRATEGIES,
  WASH_MODES,
  type Settings,
  type Units,
} from '../domain/settings';
import type { KeyValueStorage } from '../services/keyValueStorage';

const RECORD_VERSION = 1;

export type ScheduledNotification = { notificationId: string; forDate: string; triggerAt: string };

export type Records = {
  settings: Settings;
  places: { saved: Place | null; device: Place | null };
  /** `expired` is what remains of a forecast that was deleted for its age. */
  forecastCache: { forecast: Forecast | null; expired: Pick<Forecast, 'placeId' | 'fetchedAt'> | null };
  entitlement: { adFree: boolean; purchaseToken: string | null };
  notification: {
    scheduled: ScheduledNotification | null;
    /** The last date whose notification has been delivered. */
    announcedDate: string | null;
    /** True while the toggle is off because the permission was withdrawn, so that a later launch can explain it. */
    wasPermissionWithdrawn: boolean;
  };
};

export type RecordName = keyof Records;

export const RECORD_NAMES: RecordName[] = ['settings', 'places', 'forecastCache', 'entitlement', 'notification'];

export function createDefaultRecords(units: Units): Records {
  return {
    settings: createDefaultSettings(units),
    places: { saved: null, device: null },
    forecastCache: { forecast: null, expired: null },
    entitlement: { adFree: false, purchaseToken: null },
    notification: { scheduled: null, announcedDate: null, wasPermissionWithdrawn: false },
  };
}

const instant = z.iso.datetime();
const date = z.iso.date();
const clockTime = z.iso.time({ precision: -1 });
const percentage = z.number().min(0).max(100);
const timeRange = z.object({ start: clockTime, end: clockTime }).refine(({ start, end }) => start < end);
const durationMin = z
  .number()
  .min(DURATION_LIMITS.minimumMin)
  .max(DURATION_LIMITS.maximumMin)
  .multipleOf(DURATION_LIMITS.stepMin);

const place = z.object({
  id: z.string(),
  label: z.string(),
  regionLabel: z.string().optional(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  tz: z.string().refine(isKnownTimeZone),
});

const hourPoint = z.object({
  time: instant,
  tempC: z.number(),
  windKph: z.number(),
  gustKph: z.number().nullable(),
  rainChancePct: percentage.nullable(),
  snowChancePct: percentage.nullable(),
  precipMm: z.number().nonnegative(),
  uv: z.number().nullable(),
  cloudPct: z.number(),
  isDay: z.boolean(),
});

const forecast = z.object({
  placeId: z.string(),
  fetchedAt: instant,
  horizonEnd: instant,
  source: z.enum(['primary', 'fallback']),
  hours: z.array(hourPoint).min(1),
  days: z.array(z.object({ date, sunrise: instant.nullable(), sunset: instant.nullable() })),
  httpCache: z.object({ expiresAt: instant.nullable(), lastModified: z.string().nullable() }).optional(),
});

function createSettingsSchema(defaults: Settings): z.ZodType<Settings> {
  const { durationMinByMode, availability } = defaults;
  return z.object({
    washMode: z.enum(WASH_MODES).catch(defaults.washMode),
    durationMinByMode: z
      .object({
        home: durationMin.catch(durationMinByMode.home),
        carwash: durationMin.catch(durationMinByMode.carwash),
      })
      .catch(durationMinByMode),
    strategy: z.enum(STRATEGIES).catch(defaults.strategy),
    availability: z
      .object({ weekday: timeRange.catch(availability.weekday), weekend: timeRange.catch(availability.weekend) })
      .catch(availability),
    isAvailabilityEnabled: z.boolean().catch(defaults.isAvailabilityEnabled),
    notifyEnabled: z.boolean().catch(defaults.notifyEnabled),
    notifyTime: clockTime.catch(defaults.notifyTime),
    useDeviceLocation: z.boolean().catch(defaults.useDeviceLocation),
    tempUnit: z.enum(['C', 'F']).catch(defaults.tempUnit),
    rainUnit: z.enum(['mm', 'in']).catch(defaults.rainUnit),
    windUnit: z.enum(['kph', 'mph']).catch(defaults.windUnit),
  });
}

/** Each field falls back to its default by itself, so one invalid value does not reset its record. */
const SCHEMA_FACTORIES: { [Name in RecordName]: (defaults: Records[Name]) => z.ZodType<Records[Name]> } = {
  settings: createSettingsSchema,
  places: () => z.object({ saved: place.nullable().catch(null), device: place.nullable().catch(null) }),
  forecastCache: () =>
    z.object({
      forecast: forecast.nullable().catch(null),
      expired: forecast.pick({ placeId: true, fetchedAt: true }).nullable().catch(null),
    }),
  entitlement: () => z.object({ adFree: z.boolean().catch(false), purchaseToken: z.string().nullable().catch(null) }),
  notification: () =>
    z.object({
      scheduled: z.object({ notificationId: z.string(), forDate: date, triggerAt: instant }).nullable().catch(null),
      announcedDate: date.nullable().catch(null),
      wasPermissionWithdrawn: z.boolean().catch(false),
    }),
};

/** Returns `defaults` for a missing or corrupt record. Rejects only when `storage` fails. */
export async function readRecord<Name extends RecordName>(
  storage: KeyValueStorage,
  name: Name,
  defaults: Records[Name],
): Promise<Records[Name]> {
  const text = await storage.getItem(name);
  if (text === null) return defaults;
  try {
    const envelope = z.object({ version: z.literal(RECORD_VERSION), data: z.unknown() }).parse(JSON.parse(text));
    return SCHEMA_FACTORIES[name](defaults).parse(envelope.data);
  } catch {
    return defaults;
  }
}

export function encodeRecord(record: Records[RecordName]): string {
  return JSON.stringify({ version: RECORD_VERSION, data: record });
}
