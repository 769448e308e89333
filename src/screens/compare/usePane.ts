import {skipToken} from '@reduxjs/toolkit/query';
import {useGetReviewQuery} from 'data/api/reviewsApi';
import {getReferenceId} from 'features/media/mediaCache';
import {useSwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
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
  const analysis = useSwingAnalysis({
    reference,
    video,
    player,
    isReadOnly: true,
  });
  const {currentData: review} = useGetReviewQuery(
    reference.kind === 'review' ? reference.reviewId : skipToken,
  );
  const reviewDrawings = useMemo(
    () => review && [...review.learnerAnnotations, ...review.coachAnnotations],
    [review],
  );
  const {golfer, ball} = analysis.document;
  const content = useMemo(
    () => ({pictureSize: video.size, golfer, ball}),
    [video.size, golfer, ball],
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
    analysis,
    timing: analysis.timing,
    content,
    keyPositions: analysis.keyPositions,
    isMirrored,
    toggleMirror: () => setIsMirrored(!isMirrored),
  };
}
