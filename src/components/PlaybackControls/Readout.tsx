import {Text} from 'components/Text';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {value: string; caption: string};

export function Readout({value, caption}: Props) {
  return (
    <View accessible style={styles.readout}>
      <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {caption}
      </Text>
    </View>
  );
}
