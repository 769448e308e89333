export type IconImage = {
  path: string;
  sizePx: number;
  /** Width of the mark as a fraction of `sizePx`. */
  markScale: number;
  style: 'square' | 'rounded' | 'circle' | 'transparent' | 'monochrome';
};

const IOS_ASSETS = 'ios/Throughline/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_SCALES = [1, 2, 3];
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_MARK_SIZE_PT = 160;
const ICON_MARK_SCALE = 0.84;
/** Keeps the mark inside the 66 dp safe zone of a 108 dp adaptive icon. */
const ADAPTIVE_MARK_SCALE = 0.56;

function listAndroidImages(density: string, scale: number): IconImage[] {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const legacy = {sizePx: 48 * scale, markScale: ICON_MARK_SCALE};
  const adaptive = {sizePx: 108 * scale, markScale: ADAPTIVE_MARK_SCALE};
  return [
    {...legacy, path: `${mipmapDirectory}/ic_launcher.png`, style: 'rounded'},
    {
      ...legacy,
      path: `${mipmapDirectory}/ic_launcher_round.png`,
      style: 'circle',
    },
    {
      ...adaptive,
      path: `${mipmapDirectory}/ic_launcher_foreground.png`,
      style: 'transparent',
    },
    {
      ...adaptive,
      path: `${mipmapDirectory}/ic_launcher_monochrome.png`,
      style: 'monochrome',
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      sizePx: LAUNCH_MARK_SIZE_PT * scale,
      markScale: 1,
      style: 'transparent',
    },
  ];
}

export const ICON_IMAGES: IconImage[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    markScale: ICON_MARK_SCALE,
    style: 'square',
  },
  ...IOS_SCALES.map<IconImage>(scale => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    sizePx: LAUNCH_MARK_SIZE_PT * scale,
    markScale: 1,
    style: 'transparent',
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    listAndroidImages(density, scale),
  ),
];

function formatAssetContents(images: object[]): string {
  const info = {author: 'xcode', version: 1};
  return `${JSON.stringify({images, info}, null, 2)}\n`;
}

const ADAPTIVE_ICON = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

export const BACKGROUND_COLOR = '#0E0E10';

/** File contents by path. */
export const ICON_MANIFESTS = {
  [`${IOS_ASSETS}/AppIcon.appiconset/Contents.json`]: formatAssetContents([
    {
      filename: 'AppIcon.png',
      idiom: 'universal',
      platform: 'ios',
      size: '1024x1024',
    },
  ]),
  [`${IOS_ASSETS}/LaunchMark.imageset/Contents.json`]: formatAssetContents(
    IOS_SCALES.map(scale => ({
      filename: `LaunchMark@${scale}x.png`,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  ),
  [`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`]: ADAPTIVE_ICON,
  [`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher_round.xml`]:
    ADAPTIVE_ICON,
  [`${ANDROID_RESOURCES}/values/ic_launcher_background.xml`]: `<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ic_launcher_background">${BACKGROUND_COLOR}</color>
</resources>
`,
};
