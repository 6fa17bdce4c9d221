export type SkyName = 'good' | 'workable' | 'wait' | 'not_today' | 'night';

const lightColors = {
  background: '#F2F5F9',
  surface: '#FFFFFF',
  text: '#0F1F2E',
  textMuted: '#526377',
  border: '#E2E8F0',
  trackBackground: '#E7ECF3',
  nightBand: '#DDE3EC',
  accent: '#0A62C4',
  accentBackground: '#E3EFFD',
  onAccent: '#FFFFFF',
  rainChanceBar: '#3B86F0',
  rainfallLine: '#123F8C',
  good: '#087452',
  goodBackground: '#D3F2E4',
  goodBand: '#8FDDBD',
  workable: '#8A5200',
  workableBackground: '#FFEBC7',
  workableBand: '#FFD285',
  wait: '#5145C2',
  waitBackground: '#E7E5FF',
  notToday: '#AD2F45',
  notTodayBackground: '#FDE3E7',
  rainFollowsBand: '#A9B4C2',
  selectedSegment: '#FFFFFF',
  skyControl: '#FFFFFFB3',
  shadow: '#0F1F2E14',
  frost: '#4F8FDB',
  wind: '#667B94',
  moon: '#F2B93B',
  star: '#7C88CF',
  tyre: '#14202D',
};

export type ColorName = keyof typeof lightColors;

export type Palette = Record<ColorName, string> & {
  /** The top and bottom colours of the gradient behind the verdict. */
  sky: Record<SkyName, [string, string]>;
};

export const LIGHT_PALETTE: Palette = {
  ...lightColors,
  sky: {
    good: ['#74C9FF', '#DDF2FF'],
    workable: ['#FFC978', '#FFF1DA'],
    wait: ['#BDBCF7', '#ECECFF'],
    not_today: ['#A3B4C8', '#E1E8F0'],
    night: ['#A9B4E6', '#E4E7F7'],
  },
};

export const DARK_PALETTE: Palette = {
  background: '#0B131C',
  surface: '#16222F',
  text: '#EEF3F8',
  textMuted: '#9FB0C3',
  border: '#253445',
  trackBackground: '#253445',
  nightBand: '#0E1823',
  accent: '#7DBBFF',
  accentBackground: '#17324F',
  onAccent: '#06203B',
  rainChanceBar: '#5C9EFF',
  rainfallLine: '#CFE4FF',
  good: '#63DDB0',
  goodBackground: '#123B30',
  goodBand: '#1F7157',
  workable: '#FFC46B',
  workableBackground: '#40300F',
  workableBand: '#86621F',
  wait: '#B7B0FF',
  waitBackground: '#2A2859',
  notToday: '#FF9DAC',
  notTodayBackground: '#47202A',
  rainFollowsBand: '#5B6C80',
  selectedSegment: '#41566E',
  skyControl: '#0B131C99',
  shadow: '#00000000',
  frost: '#DCECFF',
  wind: '#B7C6D8',
  moon: '#FFF1B8',
  star: '#FFFFFF',
  tyre: '#3A4A5C',
  sky: {
    good: ['#0F4C7E', '#0F2438'],
    workable: ['#63410F', '#241C14'],
    wait: ['#35327A', '#171A36'],
    not_today: ['#2F4056', '#141F2C'],
    night: ['#1B2456', '#10172E'],
  },
};
