import {Readout} from 'components/PlaybackControls/Readout';
import type {KeyPositions} from 'features/analysis/videoAnalysis';
import {calculateTempo} from 'features/key-positions/tempo';
import type {Player} from 'features/playback/types';
import {getTimestampMs} from 'features/timeline/frameTable';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';

type Props = {player: Player; keyPositions: KeyPositions; isRetimed: boolean};

function getCaption(frameOffset: number): string {
  if (frameOffset === 0) {
    return t('analyser.compare.atImpact');
  }
  return t(`analyser.compare.${frameOffset < 0 ? 'toImpact' : 'afterImpact'}`);
}

/** The distance from impact: in seconds, or in frames if the video is or may be retimed. */
export function ImpactReadout({
  player,
  keyPositions: {address, top, impact},
  isRetimed,
}: Props) {
  const frameIndex = usePlayerState(player, state => state.frameIndex);
  const frameOffset = frameIndex - impact.frameIndex;
  const offsetMs =
    getTimestampMs(player.frameTable, frameIndex) - impact.timestampMs;
  const tempo = calculateTempo({
    address: address.timestampMs,
    top: top.timestampMs,
    impact: impact.timestampMs,
  });
  const value =
    tempo?.isRealTime && !isRetimed
      ? t('analyser.playback.seconds', {
          seconds: (Math.abs(offsetMs) / 1000).toFixed(3),
        })
      : t('analyser.compare.frames', {count: Math.abs(frameOffset)});
  return <Readout value={value} caption={getCaption(frameOffset)} />;
}
