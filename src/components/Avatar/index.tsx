import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import User from 'lucide-react-native/icons/user';
import {Image, StyleSheet, View} from 'react-native';
import {getInitials} from './getInitials';
import {styles} from './styles';

const diameters = {tiny: 22, small: 36, medium: 48, large: 88};

type Props = {
  /** Absent for a visitor. */
  nickname?: string | null;
  imageUrl?: string | null;
  size?: keyof typeof diameters;
};

export function Avatar({nickname, imageUrl, size = 'small'}: Props) {
  const diameter = diameters[size];
  const fontSize = Math.max(9, diameter * 0.36);
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: diameter, height: diameter}]}>
      {nickname ? (
        <Text
          variant="bodyStrong"
          allowFontScaling={false}
          style={{fontSize, lineHeight: diameter}}>
          {getInitials(nickname)}
        </Text>
      ) : (
        <Icon icon={User} size={diameter / 2} />
      )}
      {/* The initials stay underneath, and show if the image does not load. */}
      {imageUrl ? (
        <Image source={{uri: imageUrl}} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
