import {skipToken} from '@reduxjs/toolkit/query';
import {useGetReviewQuery} from 'data/api/reviewsApi';
import type {KeyPositions} from 'features/analysis/videoAnalysis';
import {getReferenceId} from 'features/media/mediaCache';
import type {DrawingTools} from 'hooks/useDrawingTools';
import {usePlayer} from 'hooks/usePlayer';
import {useStoredDrawingEditor} from 'hooks/useStoredDrawingEditor';
import {useMemo, useState} from 'react';
import type {PaneName, PaneSource} from './types';

export type Pane = ReturnType<typeof usePane>;

export function usePane(
  name: PaneName,
  source: PaneSource,
  tools: DrawingTools,
) {
  const {reference, video, title} = source;
  const player = usePlayer(video.frameTable);
  const editor = useStoredDrawingEditor(
    getReferenceId(reference),
    player,
    tools,
  );
  const {currentData: review} = useGetReviewQuery(
    reference.kind === 'review' ? reference.reviewId : skipToken,
  );
  const reviewDrawings = useMemo(
    () => review && [...review.learnerAnnotations, ...review.coachAnnotations],
    [review],
  );
  const [isMirrored, setIsMirrored] = useState(false);

  return {
    name,
    reference,
    video,
    title,
    player,
    editor,
    reviewDrawings,
    keyPositions: null as KeyPositions | null,
    isMirrored,
    toggleMirror: () => setIsMirrored(!isMirrored),
  };
}
