import {View} from 'react-native';

import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {t} from 'i18n';

import {styles} from './styles';

type Prompt = {text: string; actions: {label: string; onPress: () => void}[]};

function getPrompt({mode, traceEditing, stopEditing}: SwingAnalysis): Prompt {
  const {target} = traceEditing;
  const cancel = {label: t('common.cancel'), onPress: stopEditing};
  const done = {label: t('common.done'), onPress: traceEditing.finishTrace};
  const skip = {
    label: t('analysis.trace.skip'),
    onPress: traceEditing.skipBreak,
  };
  switch (mode) {
    case 'placingMarker':
      return {text: t(`analysis.trace.place.${target}`), actions: [cancel]};
    case 'reseeding':
      return {text: t(`analysis.trace.lost.${target}`), actions: [skip, done]};
    case 'editingTrace':
      return {text: t('analysis.trace.drag'), actions: [done]};
    case 'pointingAtBall':
      return {text: t('analysis.ball.place'), actions: [cancel]};
    case 'placingLanding':
      return {text: t('analysis.ball.placeLanding'), actions: [cancel]};
    default:
      return {text: '', actions: []};
  }
}

/** Says what to touch. It sits below the picture, where it covers nothing. */
export function ModePrompt({analysis}: {analysis: SwingAnalysis}) {
  const {text, actions} = getPrompt(analysis);
  return (
    <View style={styles.prompt}>
      <Text
        aria-live="polite"
        variant="captionStrong"
        style={styles.promptText}>
        {text}
      </Text>
      {actions.map(action => (
        <Chip key={action.label} variant="menu" {...action} />
      ))}
    </View>
  );
}
