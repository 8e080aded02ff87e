/** Writes the launcher, notification and launch images. Run with `npx tsx dev/assets/generateIcons.ts`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { resolveProjectPath } from '../stack/paths';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Doran/Images.xcassets';
const FONT_PATH = resolveProjectPath('app/assets/fonts/Pretendard-Bold.otf');

/** Android scales the xxxhdpi images down for other densities. */
const XXXHDPI_SCALE = 4;
/** Android 12 masks this canvas to a circle with two thirds of its width. */
const LAUNCH_LOGO_POINTS = 288;
const TEXT_COLORS = { light: '#2C2C47', dark: '#FFFFFF' };

/** The shapes use a 100-unit square that the orb fills. */
function drawFace(color: string): string {
  return `
    <rect x="31" y="35" width="7.5" height="14.5" rx="3.75" fill="${color}"/>
    <rect x="61.5" y="35" width="7.5" height="14.5" rx="3.75" fill="${color}"/>
    <path d="M39 61 Q50 72 61 61" fill="none" stroke="${color}" stroke-width="4.5" stroke-linecap="round"/>`;
}

const ORB = `
  <linearGradient id="fill" x2="1" y2="1">
    <stop stop-color="#7DB4F2"/><stop offset="1" stop-color="#357ABD"/>
  </linearGradient>
  <circle cx="50" cy="50" r="59" fill="#4A90E2" opacity="0.2"/>
  <circle cx="50" cy="50" r="50" fill="url(#fill)"/>
  ${drawFace('white')}`;

/** Android tints monochrome icons by their alpha channel, so the face is cut out. */
const ORB_SILHOUETTE = `
  <mask id="face"><circle cx="50" cy="50" r="50" fill="white"/>${drawFace('black')}</mask>
  <rect width="100" height="100" fill="white" mask="url(#face)"/>`;

/** `diameter` and `centerY` are fractions of `sizePx`. */
function renderOrb(
  shape: string,
  {
    sizePx,
    diameter,
    centerY = 0.5,
  }: { sizePx: number; diameter: number; centerY?: number },
): Sharp {
  const side = 100 / diameter;
  const viewBox = [50 - side / 2, 50 - side * centerY, side, side].join(' ');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${shape}</svg>`,
    ),
  );
}

async function renderLaunchLogo(
  textColor: string,
  scale: number,
): Promise<Sharp> {
  const sizePx = LAUNCH_LOGO_POINTS * scale;
  const wordmark = await sharp({
    text: {
      text: `<span foreground="${textColor}">Doran</span>`,
      font: 'Pretendard Bold 28',
      fontfile: FONT_PATH,
      dpi: 72 * scale,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return renderOrb(ORB, { sizePx, diameter: 0.33, centerY: 0.42 }).composite([
    {
      input: wordmark.data,
      left: Math.round((sizePx - wordmark.info.width) / 2),
      top: Math.round(sizePx * 0.68),
    },
  ]);
}

async function writeImages(): Promise<void> {
  const adaptiveLayer = { sizePx: 108 * XXXHDPI_SCALE, diameter: 0.47 };
  const { light, dark } = TEXT_COLORS;
  const imagesByPath: Record<string, Sharp> = {
    [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`]:
      renderOrb(ORB, adaptiveLayer),
    [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_monochrome.png`]:
      renderOrb(ORB_SILHOUETTE, adaptiveLayer),
    [`${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`]: renderOrb(
      ORB_SILHOUETTE,
      { sizePx: 24 * XXXHDPI_SCALE, diameter: 0.9 },
    ),
    [`${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`]:
      await renderLaunchLogo(light, XXXHDPI_SCALE),
    [`${ANDROID_RESOURCES}/drawable-night-xxxhdpi/launch_logo.png`]:
      await renderLaunchLogo(dark, XXXHDPI_SCALE),
    // The App Store rejects an icon with an alpha channel.
    [`${IOS_ASSETS}/AppIcon.appiconset/icon.png`]: renderOrb(ORB, {
      sizePx: 1024,
      diameter: 0.7,
    }).flatten({ background: '#EAF2FC' }),
  };
  for (const [theme, textColor] of Object.entries(TEXT_COLORS)) {
    for (const scale of [2, 3]) {
      imagesByPath[`${IOS_ASSETS}/LaunchLogo.imageset/${theme}@${scale}x.png`] =
        await renderLaunchLogo(textColor, scale);
    }
  }

  for (const [relativePath, image] of Object.entries(imagesByPath)) {
    const outputPath = resolveProjectPath(relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await image.toFile(outputPath);
  }
}

void writeImages();
