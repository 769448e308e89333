import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {Player} from 'features/playback/types';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {styles} from './styles';

export function PlayButton({player}: {player: Player}) {
  const isPlaying = usePlayerState(player, state => state.isPlaying);
  return (
    <Touchable
      aria-label={t(`analyser.playback.${isPlaying ? 'pause' : 'play'}`)}
      onPress={isPlaying ? player.pause : player.play}
      style={styles.playButton}>
      <Icon icon={isPlaying ? Pause : Play} size={22} tone="inverse" isFilled />
    </Touchable>
  );
}
