import palette from './colors.json';

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...palette.light,
    heroFill: '#2C4890',
    caneTip: '#E8382E',
    scrim: '#0B1426A6',
    shadow: '#0B142624',
  },
  mapColors: {
    land: '#E9ECF1',
    street: '#FFFFFF',
    park: '#CBE8CF',
    water: '#BCD9F7',
    building: '#DBE0EA',
    asphalt: '#2A3550',
    roadMarking: '#FFFFFF',
    cycleway: '#2F8559',
    rail: '#9AA6BF',
    markerOutline: '#FFFFFF',
  },
};

export type Theme = typeof LIGHT_THEME;
export type ColorName = keyof Theme['colors'];

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...palette.dark,
    heroFill: '#2F4C9A',
    caneTip: '#E8382E',
    scrim: '#000000B3',
    shadow: '#00000080',
  },
  mapColors: {
    land: '#121A2B',
    street: '#2A3550',
    park: '#14332A',
    water: '#102A4D',
    building: '#1A2338',
    asphalt: '#3A4666',
    roadMarking: '#F5F7FC',
    cycleway: '#1F6B45',
    rail: '#B4BED3',
    markerOutline: '#FFFFFF',
  },
};
