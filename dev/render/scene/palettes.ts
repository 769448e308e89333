type Outfit = Record<'shirt' | 'trousers' | 'cap' | 'belt' | 'skin', string>;

// prettier-ignore
export const OUTFITS = {
  blue:   {shirt: '#1f57b5', trousers: '#d5d0c4', cap: '#f4f4f2', belt: '#23242a', skin: '#d9a07a'},
  red:    {shirt: '#c91d24', trousers: '#23252c', cap: '#f4f4f2', belt: '#e8e8e4', skin: '#a9714b'},
  white:  {shirt: '#eeeeea', trousers: '#22304f', cap: '#22304f', belt: '#6b4226', skin: '#e3b08d'},
  yellow: {shirt: '#e9b02c', trousers: '#2c2f36', cap: '#f4f4f2', belt: '#15161b', skin: '#8a5a3b'},
  teal:   {shirt: '#0f7f78', trousers: '#c9bc9f', cap: '#23252c', belt: '#4a2f1c', skin: '#d29a72'},
  black:  {shirt: '#26282f', trousers: '#aeb3ba', cap: '#c91d24', belt: '#15161b', skin: '#e0aa85'},
} satisfies Record<string, Outfit>;

export type OutfitName = keyof typeof OUTFITS;

export type Sky = {
  zenith: string;
  horizon: string;
  cloud: string;
  /** 0 to 1. */
  cloudCover: number;
  sunColor: string;
  sunIntensity: number;
  sunElevationDeg: number;
  /** Multiplies the colour of the turf. */
  turfTint: string;
  shadowOpacity: number;
};

export const SKIES = {
  noon: {
    zenith: '#3479c9',
    horizon: '#cfe2f1',
    cloud: '#ffffff',
    cloudCover: 0.4,
    sunColor: '#fff6e6',
    sunIntensity: 2.5,
    sunElevationDeg: 48,
    turfTint: '#ffffff',
    shadowOpacity: 0.42,
  },
  dusk: {
    zenith: '#2c3570',
    horizon: '#f3b184',
    cloud: '#e79a8c',
    cloudCover: 0.45,
    sunColor: '#ffd2a1',
    sunIntensity: 2.6,
    sunElevationDeg: 30,
    turfTint: '#e6d2b8',
    shadowOpacity: 0.4,
  },
  overcast: {
    zenith: '#74859b',
    horizon: '#d5dadd',
    cloud: '#dfe3e7',
    cloudCover: 0.62,
    sunColor: '#f2f4f7',
    sunIntensity: 1.7,
    sunElevationDeg: 60,
    turfTint: '#dde6e6',
    shadowOpacity: 0.27,
  },
} satisfies Record<string, Sky>;

export type SkyName = keyof typeof SKIES;
