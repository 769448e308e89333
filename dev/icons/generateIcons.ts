import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {launchChromium} from '../render/browser';
import {
  BACKGROUND_COLOR,
  ICON_IMAGES,
  ICON_MANIFESTS,
  type IconImage,
} from './iconFiles';

const BACKGROUND = `background: radial-gradient(circle, #2A0C0F, ${BACKGROUND_COLOR} 68%)`;

const CSS_BY_STYLE: Record<IconImage['style'], string> = {
  square: `main {${BACKGROUND}}`,
  rounded: `main {${BACKGROUND}; border-radius: 20%}`,
  circle: `main {${BACKGROUND}; border-radius: 50%}`,
  transparent: '',
  monochrome: 'svg {filter: brightness(0) invert(1)} .glow {display: none}',
};

function createHtml(markSvg: string, {markScale, style}: IconImage): string {
  return `<!doctype html>
    <style>
      main {position: fixed; inset: 0; display: grid; place-items: center}
      svg {width: ${markScale * 100}%}
      ${CSS_BY_STYLE[style]}
    </style>
    <main>${markSvg}</main>`;
}

function writeOutputFile(outputPath: string, contents: string | Buffer): void {
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, contents);
}

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync('dev/icons/mark.svg', 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of ICON_IMAGES) {
      await page.setViewportSize({width: image.sizePx, height: image.sizePx});
      await page.setContent(createHtml(markSvg, image));
      // The App Store rejects an icon that has an alpha channel.
      const omitBackground = image.style !== 'square';
      writeOutputFile(image.path, await page.screenshot({omitBackground}));
    }
  } finally {
    await browser.close();
  }
  for (const [outputPath, contents] of Object.entries(ICON_MANIFESTS)) {
    writeOutputFile(outputPath, contents);
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
