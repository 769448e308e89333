import {Card} from 'components/Card';
import {Skeleton} from 'components/Skeleton';
import {t} from 'i18n';
import {View} from 'react-native';
import {styles, thumbnailSize} from './styles';

export function ReviewListSkeleton() {
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.item}>
          <Card>
            <View style={styles.row}>
              <Skeleton
                width={thumbnailSize}
                height={thumbnailSize}
                corner="md"
              />
              <View style={styles.details}>
                <Skeleton width="70%" height={16} />
                <Skeleton width="55%" height={14} />
                <Skeleton width="40%" height={18} corner="pill" />
              </View>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
