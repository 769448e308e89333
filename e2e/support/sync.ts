import type {Page} from '@playwright/test';
import type {Schemas} from 'data/api/types';

/** Answers each `PUT /annotations` with a problem, until the returned function is called. */
export async function refuseDrawings(
  page: Page,
  status: number,
  code: Schemas['ProblemCode'],
): Promise<() => Promise<void>> {
  const pattern = '**/annotations/*';
  await page.route(pattern, route =>
    route.fulfill({
      status,
      json: {status, code},
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
  return () => page.unroute(pattern);
}

/** Makes each write to the browser's key-value storage throw, as a full phone does. */
export async function setStorageFull(
  page: Page,
  isFull: boolean,
): Promise<void> {
  await page.evaluate(shouldThrow => {
    const prototype: IDBObjectStore & {originalPut?: IDBObjectStore['put']} =
      IDBObjectStore.prototype;
    const originalPut = (prototype.originalPut ??= prototype.put);
    prototype.put = function (...parameters) {
      // The preview's FileStore has its own switch.
      if (shouldThrow && this.name !== 'files') {
        throw new DOMException('Simulated full storage', 'QuotaExceededError');
      }
      return originalPut.apply(this, parameters);
    };
  }, isFull);
}
