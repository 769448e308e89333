import {Skeleton} from 'components/Skeleton';
import {t} from 'i18n';
import {View} from 'react-native';
import {styles} from './styles';

/** The loading state of a list of people. */
export function RowListSkeleton({rowCount = 4}: {rowCount?: number}) {
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} corner="pill" />
          <View style={styles.texts}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}
