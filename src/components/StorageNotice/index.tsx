import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {retrySave} from 'data/persistence/retrySave';
import {
  corruptRecordsAcknowledged,
  selectStorageProblem,
} from 'data/persistence/storageStatusSlice';
import {t} from 'i18n';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {styles} from './styles';

/** A banner for the top of the app. It stays while the phone's storage has a problem. */
export function StorageNotice() {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageProblem);
  if (!problem) {
    return null;
  }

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
