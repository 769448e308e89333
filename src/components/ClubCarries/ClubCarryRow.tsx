import {Numeral} from 'components/Numeral';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectUnitSet} from 'data/monitor/monitorSelectors';
import type {ClubStatistics} from 'features/shots/statistics';
import {t} from 'i18n';
import {formatClub, formatReading} from 'i18n/formatShots';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {statistics: ClubStatistics; rangeM: number};

export function ClubCarryRow({
  statistics: {club, shotCount, carry},
  rangeM,
}: Props) {
  const units = useAppSelector(selectUnitSet);
  const toPercent = (distanceM: number) =>
    `${(100 * distanceM) / rangeM}%` as const;
  const details = [t('shots.shotCount', {count: shotCount})];
  if (carry && carry.highM > carry.lowM) {
    const low = formatReading('carry', carry.lowM, units).numeral;
    const high = formatReading('carry', carry.highM, units).text;
    details.push(t('shots.carry.spread', {low, high}));
  }
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.names}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatClub(club)}
          </Text>
          <Text variant="caption" tone="muted">
            {details.join(' · ')}
          </Text>
        </View>
        <Numeral
          variant="title"
          reading={formatReading('carry', carry?.medianM ?? null, units)}
        />
      </View>
      <View style={styles.track}>
        {carry && (
          <>
            <View style={[styles.fill, {width: toPercent(carry.medianM)}]} />
            <View
              style={[
                styles.spread,
                {
                  left: toPercent(carry.lowM),
                  width: toPercent(carry.highM - carry.lowM),
                },
              ]}
            />
            <View style={[styles.median, {left: toPercent(carry.medianM)}]} />
          </>
        )}
      </View>
    </View>
  );
}
