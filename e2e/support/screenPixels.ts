import type {Page} from '@playwright/test';
import type {Point} from 'features/geometry/types';

export type Rgb = [red: number, green: number, blue: number];

/** The colours at `points` of a screenshot: what the user sees, after every transform and overlay. */
export async function readScreenColors(
  page: Page,
  points: Point[],
): Promise<Rgb[]> {
  const screenshot = (await page.screenshot()).toString('base64');
  return page.evaluate(
    async ([base64, samples]) => {
      const bytes = Uint8Array.from(atob(base64), char => char.charCodeAt(0));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(
        bitmap.width,
        bitmap.height,
      ).getContext('2d', {willReadFrequently: true});
      context?.drawImage(bitmap, 0, 0);
      return samples.map(({x, y}): Rgb => {
        const [red = 0, green = 0, blue = 0] =
          context?.getImageData(Math.floor(x), Math.floor(y), 1, 1).data ?? [];
        return [red, green, blue];
      });
    },
    [screenshot, points] as const,
  );
}

/** Whether each point shows the default drawing colour, lime. The fixtures are grey. */
export async function findDrawnPoints(
  page: Page,
  points: Point[],
): Promise<boolean[]> {
  const colors = await readScreenColors(page, points);
  return colors.map(([, green, blue]) => green > 170 && green - blue > 90);
}
