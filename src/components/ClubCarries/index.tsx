import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {ClubStatistics} from 'features/shots/statistics';
import {t} from 'i18n';
import {View} from 'react-native';
import {ClubCarryRow} from './ClubCarryRow';
import {styles} from './styles';

/** Each club's typical carry and spread, on one scale. */
export function ClubCarries({statistics}: {statistics: ClubStatistics[]}) {
  const rangeM =
    Math.max(1, ...statistics.map(({carry}) => carry?.highM ?? 0)) * 1.05;
  return (
    <View style={styles.container}>
      <Text role="heading" variant="label" tone="muted">
        {t('shots.carry.title')}
      </Text>
      <Card>
        {statistics.map(clubStatistics => (
          <ClubCarryRow
            key={clubStatistics.club}
            statistics={clubStatistics}
            rangeM={rangeM}
          />
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {t('shots.carry.note')}
      </Text>
    </View>
  );
}
