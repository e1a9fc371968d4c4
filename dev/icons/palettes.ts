import type { Palette } from './artwork';

export const LIGHT_ICON: Palette = {
  background: ['#2F66F0', '#1840B8'],
  backSheet: '#6F96F7',
  middleSheet: '#B4C9FF',
  frontSheet: ['#FFFFFF', '#F1F5FF'],
  house: '#1D4ED8',
  textLines: '#A9BFF5',
  shadow: '#0A2163',
  shadowOpacity: 0.32,
};

export const DARK_ICON: Palette = {
  background: ['#1B2438', '#0D121D'],
  backSheet: '#2849AC',
  middleSheet: '#5580EE',
  frontSheet: ['#CFDCFF', '#9DB8FF'],
  house: '#0A2163',
  textLines: '#4C6CC4',
  shadow: '#050A18',
  shadowOpacity: 0.4,
};

/** iOS maps this icon's luminance to the user's tint colour. */
export const TINTED_ICON: Palette = {
  background: ['#000000', '#000000'],
  backSheet: '#5C5C5C',
  middleSheet: '#A3A3A3',
  frontSheet: ['#FFFFFF', '#E6E6E6'],
  house: '#141414',
  textLines: '#8A8A8A',
  shadow: '#000000',
  shadowOpacity: 0.4,
};

export const LIGHT_SPLASH: Palette = {
  ...LIGHT_ICON,
  background: ['#E3EBFF', '#E3EBFF'],
  backSheet: '#BCCDF7',
  middleSheet: '#8CA9F2',
  frontSheet: ['#FFFFFF', '#FFFFFF'],
  shadowOpacity: 0.12,
};

export const DARK_SPLASH: Palette = { ...DARK_ICON, background: ['#17234A', '#17234A'] };
