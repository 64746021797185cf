import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { palettes } from '../mobile/src/theme/palettes';

const LOGO_PATH = 'mobile/assets/logo.svg';
const OUTPUT_DIRECTORY = 'mobile/assets/icons';
const TRANSPARENT = '#00000000';
const { light, dark } = palettes.paper;

type LogoVariant = 'light' | 'dark' | 'monochrome';

type Icon = {
  fileName: string;
  variant: LogoVariant;
  canvasSize: number;
  logoSize: number;
  /** Removes the alpha channel, which an iOS app icon must not have. */
  backgroundColor?: string;
};

// An adaptive icon's content must fit a centered circle of 66/108 of the canvas.
const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    variant: 'light',
    canvasSize: 1024,
    logoSize: 700,
    backgroundColor: light.background,
  },
  { fileName: 'adaptive-foreground.png', variant: 'light', canvasSize: 1024, logoSize: 460 },
  { fileName: 'adaptive-monochrome.png', variant: 'monochrome', canvasSize: 1024, logoSize: 460 },
  { fileName: 'notification.png', variant: 'monochrome', canvasSize: 96, logoSize: 88 },
  { fileName: 'splash-light.png', variant: 'light', canvasSize: 1024, logoSize: 1024 },
  { fileName: 'splash-dark.png', variant: 'dark', canvasSize: 1024, logoSize: 1024 },
];

function recolorLogo(svg: string, colors: { page: string; corner: string; lines: string }): string {
  return svg
    .replace(light.primary, colors.page)
    .replace(light.highlightCorner, colors.corner)
    .replace(light.onPrimary, colors.lines);
}

function rasterizeSvg(svg: string, size: number): Sharp {
  return sharp(Buffer.from(svg)).resize(size, size);
}

/** Android reads only the alpha channel of a monochrome icon, so brightness becomes opacity. */
async function renderMonochromeLogo(svg: string, size: number): Promise<Buffer> {
  const maskSvg = recolorLogo(svg, { page: 'white', corner: 'gray', lines: 'black' });
  const mask = await rasterizeSvg(maskSvg, size).flatten().extractChannel('red').png().toBuffer();
  return sharp({ create: { width: size, height: size, channels: 3, background: 'white' } })
    .joinChannel(mask)
    .png()
    .toBuffer();
}

function renderLogo(svg: string, variant: LogoVariant, size: number): Promise<Buffer> {
  if (variant === 'monochrome') return renderMonochromeLogo(svg, size);
  const darkColors = {
    page: dark.primary,
    corner: light.highlightContainer,
    lines: dark.onPrimary,
  };
  return rasterizeSvg(variant === 'dark' ? recolorLogo(svg, darkColors) : svg, size).toBuffer();
}

async function writeIcon(svg: string, icon: Icon): Promise<void> {
  const margin = (icon.canvasSize - icon.logoSize) / 2;
  const background = icon.backgroundColor ?? TRANSPARENT;
  await sharp(await renderLogo(svg, icon.variant, icon.logoSize))
    .flatten(icon.backgroundColor ? { background } : false)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
}

async function main(): Promise<void> {
  const svg = await readFile(LOGO_PATH, 'utf8');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(ICONS.map((icon) => writeIcon(svg, icon)));
}

void main();
