import {StepButton} from 'components/PlaybackControls/StepButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Player} from 'features/playback/types';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {View} from 'react-native';
import {styles} from './styles';
import type {Pane} from './usePane';

type Props = {
  pane: Pane;
  isLocked: boolean;
  isActive: boolean;
  onActivate: () => void;
};

function FrameText({player, isShort}: {player: Player; isShort?: boolean}) {
  const frameIndex = usePlayerState(player, state => state.frameIndex);
  return (
    <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
      {isShort ? frameIndex : t('analyser.playback.frame', {frameIndex})}
    </Text>
  );
}

/** A pane's frame number. While unlocked, it also steps that pane alone. */
export function PaneFrameCounter({
  pane: {player, title},
  isLocked,
  isActive,
  onActivate,
}: Props) {
  if (isLocked) {
    return (
      <View style={[styles.frameCounter, styles.lockedFrameCounter]}>
        <FrameText player={player} />
      </View>
    );
  }
  return (
    <View style={styles.frameCounter}>
      <StepButton
        player={player}
        direction={-1}
        iconSize={16}
        label={t('analyser.compare.previousFrame', {title})}
      />
      <Touchable
        role="radio"
        aria-checked={isActive}
        aria-label={t('analyser.compare.controlPane', {title})}
        onPress={onActivate}
        style={styles.frameButton}>
        <FrameText player={player} isShort />
      </Touchable>
      <StepButton
        player={player}
        direction={1}
        iconSize={16}
        label={t('analyser.compare.nextFrame', {title})}
      />
    </View>
  );
}
