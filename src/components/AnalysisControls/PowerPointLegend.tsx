import CircleDot from 'lucide-react-native/icons/circle-dot';
import Diamond from 'lucide-react-native/icons/diamond';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {t} from 'i18n';

import {styles} from './styles';

export function PowerPointLegend({hasClubTrace}: {hasClubTrace: boolean}) {
  return (
    <View style={styles.legend}>
      <View style={styles.wrappingRow}>
        <Icon icon={CircleDot} size={13} tone="warning" />
        <Text variant="captionStrong">{t('analysis.powerPoint.strike')}</Text>
        <Icon isFilled icon={Diamond} size={13} tone="warning" />
        <Text variant="captionStrong">
          {t(`analysis.powerPoint.${hasClubTrace ? 'peak' : 'needsTrace'}`)}
        </Text>
      </View>
      <Text variant="caption">{t('analysis.powerPoint.disclaimer')}</Text>
    </View>
  );
}
