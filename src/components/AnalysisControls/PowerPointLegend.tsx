import CircleDot from 'lucide-react-native/icons/circle-dot';
import Diamond from 'lucide-react-native/icons/diamond';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';

import {styles} from './styles';

/** Shows only while paused on the frame where the ball leaves, so that it hides no other. */
export function PowerPointLegend({analysis}: {analysis: SwingAnalysis}) {
  const {ball, traces} = analysis.document;
  const isAtDeparture = usePlayerState(
    analysis.player,
    state =>
      !state.isPlaying && state.frameIndex === ball?.departure.frameIndex,
  );
  if (!isAtDeparture) {
    return null;
  }
  return (
    <View style={styles.legend}>
      <View style={styles.wrappingRow}>
        <Icon icon={CircleDot} size={13} tone="warning" />
        <Text variant="captionStrong">{t('analysis.powerPoint.strike')}</Text>
        <Icon isFilled icon={Diamond} size={13} tone="warning" />
        <Text variant="captionStrong">
          {t(`analysis.powerPoint.${traces.clubHead ? 'peak' : 'needsTrace'}`)}
        </Text>
      </View>
      <Text variant="caption">{t('analysis.powerPoint.disclaimer')}</Text>
    </View>
  );
}
