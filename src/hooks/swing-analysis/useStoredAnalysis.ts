import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {showToast} from 'components/Toast';
import {selectAnalysisFile} from 'data/analysis-files/analysisFilesSlice';
import {
  loadVideoAnalysis,
  saveVideoAnalysis,
} from 'data/analysis-files/analysisFileThunks';
import {selectDetectionStatus} from 'data/analysis/analysisSlice';
import {ensureAnalysis} from 'data/analysis/analysisThunks';
import {useGetReviewQuery} from 'data/api/reviewsApi';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {alignAnalysis} from 'features/analysis/alignAnalysis';
import {
  EMPTY_ANALYSIS,
  parseVideoAnalysis,
  type VideoAnalysis,
} from 'features/analysis/videoAnalysis';
import {createMutex} from 'features/async/createMutex';
import {getReferenceId} from 'features/media/mediaCache';
import type {FrameTable} from 'features/timeline/frameTable';
import type {VideoReference} from 'features/video/videoReference';
import {t} from 'i18n';

/** `unavailable` is a review that was submitted without an analysis. */
export type AnalysisStatus =
  'loading' | 'detecting' | 'failed' | 'unavailable' | 'ready';

export type UpdateAnalysis = (
  change: (analysis: VideoAnalysis) => VideoAnalysis,
) => void;

/** Keeps quick edits in order on disk. */
const runSaveExclusive = createMutex();

function useReviewAnalysis(reference: VideoReference): VideoAnalysis | null {
  const {currentData} = useGetReviewQuery(
    reference.kind === 'review' ? reference.reviewId : skipToken,
  );
  const document = currentData?.analysis;
  return useMemo(() => parseVideoAnalysis(document), [document]);
}

/**
 * A video's analysis on the frames of `frameTable`. It is detected on first use.
 * `reference` must not change while the caller is mounted.
 */
export function useStoredAnalysis(
  reference: VideoReference,
  frameTable: FrameTable,
) {
  const dispatch = useAppDispatch();
  const {kind} = reference;
  const videoId = getReferenceId(reference);
  const file = useAppSelector(state => selectAnalysisFile(state, videoId));
  const detection = useAppSelector(state =>
    selectDetectionStatus(state, videoId),
  );
  const reviewAnalysis = useReviewAnalysis(reference);
  const [stored, setStored] = useState<VideoAnalysis | null>(null);
  const latest = useRef(stored);
  const unsavedCount = useRef(0);

  const detect = useCallback(() => {
    if (kind !== 'review') {
      dispatch(ensureAnalysis({kind, videoId}));
    }
  }, [dispatch, kind, videoId]);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadVideoAnalysis(videoId)).then(loaded => {
      if (isCurrent && !loaded) {
        detect();
      } else if (isCurrent && unsavedCount.current === 0) {
        latest.current = loaded;
        setStored(loaded);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [detect, dispatch, file, videoId]);

  const updateAnalysis: UpdateAnalysis = change => {
    const changed = change(
      alignAnalysis(latest.current ?? EMPTY_ANALYSIS, frameTable),
    );
    latest.current = changed;
    setStored(changed);
    unsavedCount.current++;
    runSaveExclusive(() => dispatch(saveVideoAnalysis(videoId, changed)))
      .catch(() => showToast('error', t('analysis.saveFailed')))
      .finally(() => unsavedCount.current--);
  };

  const document = reviewAnalysis ?? stored;
  const analysis = useMemo(
    () => alignAnalysis(document ?? EMPTY_ANALYSIS, frameTable),
    [document, frameTable],
  );

  function getStatus(): AnalysisStatus {
    if (document) {
      return 'ready';
    }
    if (kind === 'review') {
      return 'unavailable';
    }
    return detection === 'running' ? 'detecting' : (detection ?? 'loading');
  }

  return {
    analysis,
    status: getStatus(),
    updateAnalysis,
    retryDetection: detect,
  };
}
