import { FakeTimePicker } from './FakeTimePicker';
import { createFakeAds } from './fakeAds';
import { createFakeServices, type FakeServicesOptions } from './fakeServices';

/** All services, including those that render. */
export function createFakeAppServices(options?: FakeServicesOptions) {
  return { ...createFakeServices(options), ads: createFakeAds(), TimePicker: FakeTimePicker };
}

export type FakeAppServices = ReturnType<typeof createFakeAppServices>;
