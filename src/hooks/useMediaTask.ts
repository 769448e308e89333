import {useEffect, useLayoutEffect, useRef, useState} from 'react';

import type {TaskSheetProps} from 'components/TaskSheet';
import {showToast} from 'components/Toast';
import {reportUnexpectedError} from 'data/media/reportUnexpectedError';
import {isCancellation} from 'features/media/mediaError';
import type {TaskOptions} from 'features/media/taskOptions';
import {describeMediaError} from 'i18n/describeMediaError';
import {useServices} from 'services/ServicesContext';

import {useKeepAwake} from './useKeepAwake';

/** A task that ends sooner shows no sheet. */
const SHEET_DELAY_MS = 300;

/** Runs one long task at a time. Render `<TaskSheet {...sheetProps} />` for its progress. */
export function useMediaTask() {
  const {crashReporter} = useServices();
  const [sheet, setSheet] = useState({isVisible: false, title: ''});
  const [fraction, setFraction] = useState<number>();
  const activeController = useRef<AbortController>(undefined);
  const sheetHidden = useRef(Promise.resolve());
  const resolveHidden = useRef(() => {});
  useKeepAwake(sheet.isVisible);
  useEffect(() => () => activeController.current?.abort(), []);

  // A task can end before React has rendered the sheet, which then never reports being hidden.
  useLayoutEffect(() => {
    if (sheet.isVisible) {
      sheetHidden.current = new Promise(
        resolve => (resolveHidden.current = resolve),
      );
    }
  }, [sheet.isVisible]);

  function reportFailure(error: unknown) {
    if (!isCancellation(error)) {
      showToast('error', describeMediaError(error));
    }
    reportUnexpectedError(crashReporter, error);
  }

  /**
   * Resolves once the sheet has gone, so that the caller can present another
   * modal. The result is undefined if the task was cancelled or failed.
   */
  async function runTask<Result>(
    title: string,
    task: (options: TaskOptions) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (activeController.current) {
      return undefined;
    }
    const controller = new AbortController();
    activeController.current = controller;
    setFraction(undefined);
    const timer = setTimeout(
      () => setSheet({isVisible: true, title}),
      SHEET_DELAY_MS,
    );

    try {
      return await task({
        signal: controller.signal,
        // Whole percentages, to limit renders.
        onProgress: value => setFraction(Math.floor(value * 100) / 100),
      });
    } catch (error) {
      reportFailure(error);
      return undefined;
    } finally {
      clearTimeout(timer);
      setSheet({isVisible: false, title});
      await sheetHidden.current;
      activeController.current = undefined;
    }
  }

  const sheetProps: TaskSheetProps = {
    ...sheet,
    fraction,
    onCancel: () => activeController.current?.abort(),
    onHidden: () => resolveHidden.current(),
  };
  return {runTask, sheetProps};
}
