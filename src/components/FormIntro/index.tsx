import {BrandMark} from 'components/BrandMark';
import {Text} from 'components/Text';
import {useWindowDimensions, View} from 'react-native';
import {styles} from './styles';

const MIN_WINDOW_HEIGHT_FOR_MARK = 700;

export function FormIntro({title, message}: {title: string; message: string}) {
  const {height} = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_WINDOW_HEIGHT_FOR_MARK && <BrandMark width={120} />}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text tone="muted" isCentered>
        {message}
      </Text>
    </View>
  );
}
