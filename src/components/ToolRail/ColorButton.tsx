import {Touchable} from 'components/Touchable';
import {DRAWING_COLORS, type DrawingColorName} from 'features/drawing/palette';
import {t} from 'i18n';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {
  colorName: DrawingColorName;
  /** Set on the options of the palette, not on the button that opens it. */
  isSelected?: boolean;
  onPress: () => void;
};

export function ColorButton({colorName, isSelected, onPress}: Props) {
  const color = t(`analyser.colors.${colorName}`);
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={isOption ? color : t('analyser.tools.color', {color})}
      onPress={onPress}
      style={styles.swatchButton}>
      <View
        style={[
          styles.swatch,
          isOption &&
            (isSelected ? styles.selectedSwatch : styles.unselectedSwatch),
          {backgroundColor: DRAWING_COLORS[colorName]},
        ]}
      />
    </Touchable>
  );
}
