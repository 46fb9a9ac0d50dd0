import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { colors } from '../core/theme';

const LOGO_PATH = 'assets/logo.svg';
const IOS_ASSETS = 'ios/Inkpass/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const BACKGROUND_SHAPES = {
  none: '',
  square: '<rect width="100%" height="100%"/>',
  rounded: '<rect width="100%" height="100%" rx="20%"/>',
  circle: '<circle cx="50%" cy="50%" r="50%"/>',
};

interface Icon {
  path: string;
  sizePx: number;
  /** The logo's width as a fraction of `sizePx`. */
  logoScale: number;
  shape: keyof typeof BACKGROUND_SHAPES;
}

function listAndroidIcons(density: string, pixelRatio: number): Icon[] {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  return [
    {
      path: `${mipmaps}/ic_launcher.png`,
      sizePx: 48 * pixelRatio,
      logoScale: 0.72,
      shape: 'rounded',
    },
    {
      path: `${mipmaps}/ic_launcher_round.png`,
      sizePx: 48 * pixelRatio,
      logoScale: 0.68,
      shape: 'circle',
    },
    // Android masks these two to the central two thirds.
    {
      path: `${mipmaps}/ic_launcher_foreground.png`,
      sizePx: 108 * pixelRatio,
      logoScale: 0.46,
      shape: 'none',
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      sizePx: 288 * pixelRatio,
      logoScale: 1 / 3,
      shape: 'none',
    },
  ];
}

const ICONS: Icon[] = [
  // Xcode derives every other iOS size from this one.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    logoScale: 0.72,
    shape: 'square',
  },
  {
    path: 'assets/play-store-icon.png',
    sizePx: 512,
    logoScale: 0.72,
    shape: 'square',
  },
  ...[1, 2, 3].map((pixelRatio): Icon => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${pixelRatio}x.png`,
    sizePx: 96 * pixelRatio,
    logoScale: 1,
    shape: 'none',
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, pixelRatio]) =>
    listAndroidIcons(density, pixelRatio),
  ),
];

async function writeIcon({
  path,
  sizePx,
  logoScale,
  shape,
}: Icon): Promise<void> {
  // An even size centers the logo on whole pixels.
  const logoSizePx = 2 * Math.round((sizePx * logoScale) / 2);
  const logo = await sharp(LOGO_PATH).resize(logoSizePx).png().toBuffer();
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" fill="${colors.background}">${BACKGROUND_SHAPES[shape]}</svg>`;
  const image = sharp(Buffer.from(background)).composite([{ input: logo }]);
  // The App Store rejects an icon that has an alpha channel.
  if (shape === 'square') {
    image.removeAlpha();
  }
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

void Promise.all(ICONS.map(writeIcon)).then(() =>
  console.log(`Wrote ${ICONS.length} icons from ${LOGO_PATH}`),
);
