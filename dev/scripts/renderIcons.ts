/** Renders the PNG files in assets/images from logo.svg, whose <rect> is the tile and whose <path> is the glyph. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const EVIDENCE_PAGE_LOGO_PATH = path.join(__dirname, '../../server/internal/evidence/page/assets/logo.png');

type IconVariant = {
  fileName: string;
  svg: string;
  sizePixels: number;
  /** The fraction of `sizePixels` that `svg` covers. */
  scale: number;
};

function listIconVariants(logoSvg: string): IconVariant[] {
  const squareSvg = logoSvg.replace(/ rx="\d+"/, '');
  const glyphSvg = logoSvg.replace(/<rect[^>]*>/, '');
  const whiteGlyphSvg = glyphSvg.replace(/fill="#\w+"/, 'fill="#FFFFFF"');
  return [
    { fileName: 'logo.png', svg: logoSvg, sizePixels: 256, scale: 1 },
    { fileName: 'splash-icon.png', svg: logoSvg, sizePixels: 1024, scale: 1 },
    // iOS applies its own corner mask.
    { fileName: 'icon.png', svg: squareSvg, sizePixels: 1024, scale: 1 },
    // Android launchers crop the foreground layer to its central two thirds.
    { fileName: 'adaptive-icon.png', svg: glyphSvg, sizePixels: 1024, scale: 0.66 },
    // Android reads only the alpha channel of a notification icon.
    { fileName: 'notification-icon.png', svg: whiteGlyphSvg, sizePixels: 96, scale: 1.4 },
  ];
}

async function renderIcon({ fileName, svg, sizePixels, scale }: IconVariant): Promise<void> {
  const canvas = createCanvas(sizePixels, sizePixels);
  const imagePixels = sizePixels * scale;
  const insetPixels = (sizePixels - imagePixels) / 2;
  const image = await loadImage(Buffer.from(svg));
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, insetPixels, insetPixels, imagePixels, imagePixels);
  await writeFile(path.join(IMAGE_DIRECTORY, fileName), await canvas.encode('png'));
}

async function renderIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(IMAGE_DIRECTORY, 'logo.svg'), 'utf8');
  await Promise.all(listIconVariants(logoSvg).map(renderIcon));
  // go:embed cannot read files outside the Go module.
  await copyFile(path.join(IMAGE_DIRECTORY, 'logo.png'), EVIDENCE_PAGE_LOGO_PATH);
}

void renderIcons();
