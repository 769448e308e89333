import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {View} from 'react-native';
import {styles} from './styles';

const STEPS = ['turnOn', 'joinNetwork', 'stayConnected'] as const;

export function WifiGuide() {
  return (
    <Card>
      <View style={styles.guide}>
        <Text role="heading" variant="subheading">
          {t('capture.camera.guide.title')}
        </Text>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="captionStrong" tone="brand">
                {index + 1}
              </Text>
            </View>
            <Text variant="detail" style={styles.stepText}>
              {t(`capture.camera.guide.${step}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
