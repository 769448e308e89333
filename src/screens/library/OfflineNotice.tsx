import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {t} from 'i18n';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import {styles} from './styles';

export function OfflineNotice() {
  return (
    <View role="status" style={styles.offlineNotice}>
      <Icon icon={WifiOff} size={16} tone="warning" />
      <Text variant="caption" tone="warning">
        {t('library.offlineNotice')}
      </Text>
    </View>
  );
}
