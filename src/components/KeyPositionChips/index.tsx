import {View} from 'react-native';

import {Chip} from 'components/Chip';
import {
  KEY_POSITION_NAMES,
  type KeyPositionName,
  type KeyPositions,
} from 'features/analysis/videoAnalysis';
import type {Player} from 'features/playback/types';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';

import {styles} from './styles';

type Props = {
  player: Player;
  /** Null disables the chips, which keep their space. */
  keyPositions: KeyPositions | null;
  onSelect: (name: KeyPositionName) => void;
};

/** Highlights the last position that the player has reached. */
export function KeyPositionChips({player, keyPositions, onSelect}: Props) {
  const reachedName = usePlayerState(
    player,
    ({frameIndex}) =>
      KEY_POSITION_NAMES.filter(
        name => keyPositions && keyPositions[name].frameIndex <= frameIndex,
      ).at(-1) ?? null,
  );
  return (
    <View
      role="radiogroup"
      aria-label={t('analysis.keyPositions')}
      style={styles.row}>
      {KEY_POSITION_NAMES.map(name => (
        <Chip
          key={name}
          isStretched
          role="radio"
          variant="tinted"
          label={t(`analysis.positions.${name}`)}
          isSelected={name === reachedName}
          isDisabled={!keyPositions}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
