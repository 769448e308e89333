import type {Player} from 'features/playback/types';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {FrameReadout} from './FrameReadout';
import {FrameRuler} from './FrameRuler';
import {PlayButton} from './PlayButton';
import {SliderMarks, type SliderMarksProps} from './SliderMarks';
import {SpeedButton, SpeedRow} from './SpeedControls';
import {StepButton} from './StepButton';
import {styles} from './styles';
import {VideoSlider} from './VideoSlider';

type Props = SliderMarksProps & {
  player: Player;
  /** Hides the time, which is not real time. */
  isRetimed?: boolean;
  /** Replaces the time and the frame number. */
  readout?: ReactNode;
};

/** The slider, the frame ruler and the transport. Only their leaves follow the frame index. */
export function PlaybackControls({
  player,
  isRetimed = false,
  readout,
  ...marks
}: Props) {
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);
  return (
    <View>
      <View style={styles.sliderRow}>
        <SliderMarks frameTable={player.frameTable} {...marks} />
        <VideoSlider player={player} />
      </View>
      {isChoosingSpeed ? (
        <SpeedRow player={player} onChoose={() => setIsChoosingSpeed(false)} />
      ) : (
        <FrameRuler player={player} />
      )}
      <View style={styles.transport}>
        <View style={styles.transportStart}>
          <SpeedButton
            player={player}
            isOpen={isChoosingSpeed}
            onPress={() => setIsChoosingSpeed(!isChoosingSpeed)}
          />
        </View>
        <View style={styles.transportCenter}>
          <StepButton player={player} direction={-1} />
          <PlayButton player={player} />
          <StepButton player={player} direction={1} />
        </View>
        <View style={styles.transportEnd}>
          {readout ?? <FrameReadout player={player} isRetimed={isRetimed} />}
        </View>
      </View>
    </View>
  );
}
