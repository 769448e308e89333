import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {ActivityIndicator, View} from 'react-native';
import {colors} from 'theme';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {styles} from './styles';

function selectAction({recording, isAutoOn, saveNow}: CaptureViewModel) {
  switch (recording.state.phase) {
    case 'idle':
      return isAutoOn
        ? ({name: 'saveNow', onPress: saveNow} as const)
        : ({name: 'record', onPress: recording.start} as const);
    case 'countdown':
      return {name: 'cancel', onPress: recording.cancelCountdown} as const;
    default:
      return {name: 'stop', onPress: recording.stop} as const;
  }
}

export function RecordButton({viewModel}: {viewModel: CaptureViewModel}) {
  const {phase} = viewModel.recording.state;
  const isWaiting = phase === 'starting' || phase === 'saving';
  const {name, onPress} = selectAction(viewModel);
  return (
    <Touchable
      aria-label={t(`capture.recordButton.${name}`)}
      aria-busy={isWaiting}
      disabled={isWaiting || (phase === 'idle' && !viewModel.isReady)}
      onPress={() => onPress()}
      style={styles.recordRing}>
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View
          style={phase === 'idle' ? styles.recordDisc : styles.stopSquare}
        />
      )}
    </Touchable>
  );
}
