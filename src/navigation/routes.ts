import type { NavigatorScreenParams } from '@react-navigation/native';

export type DaysStackParams = { DayList: undefined; DayDetail: { date: string } };

export type TabParams = {
  Today: undefined;
  Days: NavigatorScreenParams<DaysStackParams>;
  Timeline: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  FirstRunLimits: undefined;
  FirstRunMode: undefined;
  FirstRunLocation: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  PlaceSearch: undefined;
  Availability: undefined;
  About: undefined;
};

/** The route of a day's detail, with the list of days beneath it so that Back leads there. */
export function getDayRoute(date: string): RootStackParams['Tabs'] {
  return { screen: 'Days', params: { screen: 'DayDetail', params: { date }, initial: false } };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by this merge.
    interface RootParamList extends RootStackParams {}
  }
}
