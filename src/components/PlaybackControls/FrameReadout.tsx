import type {Player} from 'features/playback/types';
import {getTimestampMs} from 'features/timeline/frameTable';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {Readout} from './Readout';

type Props = {player: Player; isRetimed: boolean};

export function FrameReadout({player, isRetimed}: Props) {
  const frameIndex = usePlayerState(player, state => state.frameIndex);
  const frameText = t('analyser.playback.frame', {frameIndex});
  if (isRetimed) {
    return (
      <Readout value={frameText} caption={t('analyser.playback.slowMotion')} />
    );
  }
  const seconds = (
    getTimestampMs(player.frameTable, frameIndex) / 1000
  ).toFixed(3);
  return (
    <Readout
      value={t('analyser.playback.seconds', {seconds})}
      caption={frameText}
    />
  );
}
