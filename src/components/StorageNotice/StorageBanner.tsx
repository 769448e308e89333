import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAppDispatch} from 'data/hooks';
import {retrySave} from 'data/persistence/retrySave';
import {
  corruptRecordsAcknowledged,
  type StorageProblem,
} from 'data/persistence/storageStatusSlice';
import {t} from 'i18n';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {styles} from './styles';

export function StorageBanner({problem}: {problem: StorageProblem}) {
  const dispatch = useAppDispatch();

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <View role="alert" style={styles.row}>
        <Icon icon={TriangleAlert} size={20} tone="warning" />
        <Text variant="caption" style={styles.message}>
          {t(`sync.storage.${problem}`)}
        </Text>
        {problem === 'saveFailed' && (
          <Button
            label={t('common.retry')}
            variant="secondary"
            size="compact"
            onPress={() => dispatch(retrySave())}
          />
        )}
        {problem === 'corruptRecords' && (
          <Button
            label={t('common.close')}
            variant="secondary"
            size="compact"
            onPress={() => dispatch(corruptRecordsAcknowledged())}
          />
        )}
      </View>
    </SafeAreaView>
  );
}
