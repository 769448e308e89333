import type {Player} from 'features/playback/types';
import {getTimestampMs} from 'features/timeline/frameTable';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {Readout} from './Readout';

export function FrameReadout({player}: {player: Player}) {
  const frameIndex = usePlayerState(player, state => state.frameIndex);
  const seconds = (
    getTimestampMs(player.frameTable, frameIndex) / 1000
  ).toFixed(3);
  return (
    <Readout
      value={t('analyser.playback.seconds', {seconds})}
      caption={t('analyser.playback.frame', {frameIndex})}
    />
  );
}
