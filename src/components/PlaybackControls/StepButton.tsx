import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {stepFrames} from 'features/playback/framePosition';
import type {Player} from 'features/playback/types';
import {t} from 'i18n';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import {useEffect, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import {styles} from './styles';

const HOLD_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 70;

type Props = {
  player: Player;
  direction: -1 | 1;
  /** Tells two buttons of one screen apart. */
  label?: string;
  iconSize?: number;
};

/** Steps one frame on a tap, and repeats while held. */
export function StepButton({player, direction, label, iconSize = 24}: Props) {
  const {haptics} = useServices();
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    // Waiting for each seek means that a slow decoder still shows every frame.
    const timer = setInterval(() => {
      if (!player.isSeeking()) {
        stepFrames(player, direction);
      }
    }, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, player, direction]);

  function stepOnce() {
    haptics.trigger('selection');
    stepFrames(player, direction);
  }

  return (
    <Touchable
      aria-label={
        label ??
        t(`analyser.playback.${direction < 0 ? 'previousFrame' : 'nextFrame'}`)
      }
      delayLongPress={HOLD_DELAY_MS}
      onPress={stepOnce}
      onLongPress={() => {
        stepOnce();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={styles.stepButton}>
      <Icon icon={direction < 0 ? StepBack : StepForward} size={iconSize} />
    </Touchable>
  );
}
