/** Container and content color pairs for subjects, categories and icon tiles. */
export const tints = {
  green: {
    light: { container: '#DFECD9', content: '#39602F' },
    dark: { container: '#283524', content: '#B0D6A2' },
  },
  blue: {
    light: { container: '#DDE8F4', content: '#2E5783' },
    dark: { container: '#223142', content: '#A8C8EC' },
  },
  orange: {
    light: { container: '#F8E2D2', content: '#8C4519' },
    dark: { container: '#3F2B1E', content: '#F0B88E' },
  },
  purple: {
    light: { container: '#E9E1F3', content: '#604491' },
    dark: { container: '#322944', content: '#CBB7EE' },
  },
  yellow: {
    light: { container: '#F6EBC5', content: '#71580A' },
    dark: { container: '#39321A', content: '#E4CC80' },
  },
  pink: {
    light: { container: '#F7DFE3', content: '#933A50' },
    dark: { container: '#40262C', content: '#F0AEBC' },
  },
  teal: {
    light: { container: '#D6ECE9', content: '#1D615B' },
    dark: { container: '#1D3633', content: '#94D6CE' },
  },
  gray: {
    light: { container: '#E5E4E1', content: '#52514D' },
    dark: { container: '#30302E', content: '#C8C7C2' },
  },
};

export type TintName = keyof typeof tints;
export type Tint = { container: string; content: string };

export const TINT_NAMES = Object.keys(tints) as TintName[];
