import {Chip} from 'components/Chip';
import {IconButton} from 'components/IconButton';
import {PLAYBACK_RATES, type Player} from 'features/playback/types';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import Repeat from 'lucide-react-native/icons/repeat';
import {View} from 'react-native';
import {styles} from './styles';

const formatRate = (rate: number) => `${rate}×`;

type ButtonProps = {player: Player; isOpen: boolean; onPress: () => void};

export function SpeedButton({player, isOpen, onPress}: ButtonProps) {
  const rate = formatRate(usePlayerState(player, state => state.rate));
  return (
    <Chip
      variant="menu"
      label={rate}
      accessibilityLabel={t('analyser.playback.speed', {rate})}
      isSelected={isOpen}
      onPress={onPress}
    />
  );
}

type RowProps = {player: Player; onChoose: () => void};

export function SpeedRow({player, onChoose}: RowProps) {
  const currentRate = usePlayerState(player, state => state.rate);
  const isLooping = usePlayerState(player, state => state.isLooping);
  return (
    <View style={styles.speedRow}>
      <View
        role="radiogroup"
        aria-label={t('analyser.playback.speeds')}
        style={styles.speeds}>
        {PLAYBACK_RATES.map(rate => (
          <View
            key={rate}
            style={[styles.speed, {flexGrow: formatRate(rate).length + 3}]}>
            <Chip
              isStretched
              role="radio"
              variant="tinted"
              label={formatRate(rate)}
              isSelected={rate === currentRate}
              onPress={() => {
                player.setRate(rate);
                onChoose();
              }}
            />
          </View>
        ))}
      </View>
      <IconButton
        icon={Repeat}
        label={t('analyser.playback.loop')}
        isSelected={isLooping}
        onPress={() => player.setLooping(!isLooping)}
      />
    </View>
  );
}
