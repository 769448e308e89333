import Slider from '@react-native-community/slider';
import {THUMB_SIZE} from 'components/PlaybackControls/styles';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {View} from 'react-native';
import {colors} from 'theme';
import {styles} from './styles';

type Props = {opacity: number; onChange: (opacity: number) => void};

export function GhostOpacitySlider({opacity, onChange}: Props) {
  const percentage = Math.round(opacity * 100);
  return (
    <View style={styles.ghostRow}>
      <Text variant="label" tone="muted">
        {t('analyser.compare.ghostOpacity')}
      </Text>
      <Slider
        tapToSeek
        accessibilityLabel={t('analyser.compare.ghostOpacityLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        step={0.05}
        value={opacity}
        onValueChange={onChange}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        thumbSize={THUMB_SIZE}
        style={styles.ghostSlider}
      />
      <Text variant="captionStrong" style={styles.ghostValue}>
        {`${percentage}%`}
      </Text>
    </View>
  );
}
