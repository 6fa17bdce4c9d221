import { FIRST_RUN_SCENARIOS } from './firstRun';
import { PLANNING_SCENARIOS } from './planning';
import { SETTINGS_SCENARIOS } from './settings';
import { TODAY_ADVICE_SCENARIOS } from './todayAdvice';
import { TODAY_DATA_SCENARIOS } from './todayData';

/** Every state of every screen, at a fixed date and time. */
export const SCENARIOS = new Map(
  Object.entries({
    ...FIRST_RUN_SCENARIOS,
    ...TODAY_ADVICE_SCENARIOS,
    ...TODAY_DATA_SCENARIOS,
    ...PLANNING_SCENARIOS,
    ...SETTINGS_SCENARIOS,
  }),
);
