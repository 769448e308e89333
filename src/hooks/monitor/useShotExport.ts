import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {shareShotsAsCsv} from 'data/monitor/shareShotsAsCsv';
import type {ShotSession} from 'data/shot-sessions/shotSessionsSlice';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';
import {formatDate} from 'i18n/format';
import {useState} from 'react';

export function useShotExport() {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  /** The file is named after the first of `sessions`, which must not be empty. */
  async function exportSessions(sessions: ShotSession[]): Promise<void> {
    const title = t('shots.history.exportTitle', {
      date: formatDate(sessions[0].startedAt),
    });
    setIsExporting(true);
    await dispatch(shareShotsAsCsv(sessions, title)).catch(error =>
      showToast('error', describeMediaError(error)),
    );
    setIsExporting(false);
  }

  return {isExporting, exportSessions};
}
