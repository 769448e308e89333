import {Icon} from 'components/Icon';
import {Numeral} from 'components/Numeral';
import {Sheet} from 'components/Sheet';
import {ShotDetails} from 'components/ShotDetails';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/hooks';
import {selectUnitSet} from 'data/monitor/monitorSelectors';
import type {Metric} from 'features/shots/shotMetrics';
import type {Shot} from 'features/shots/types';
import {t} from 'i18n';
import {formatClub, formatShotReading} from 'i18n/formatShots';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

const SUMMARY_METRICS: Metric[] = ['carry', 'ballSpeed', 'launch', 'spin'];

/** One row of a shot's main numbers, to sit under a video. It opens a sheet with all of them. */
export function ShotSummary({shot}: {shot: Shot}) {
  const units = useAppSelector(selectUnitSet);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const club = formatClub(shot.club);
  const readings = SUMMARY_METRICS.map(metric => ({
    metric,
    ...formatShotReading(metric, shot, units),
  }));
  return (
    <>
      <Touchable
        aria-label={[
          club,
          ...readings.map(reading => reading.description),
        ].join(', ')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}>
        {readings.map(reading => (
          <View key={reading.metric} style={styles.cell}>
            <Text variant="tab" tone="muted" numberOfLines={1}>
              {t(`shots.metrics.${reading.metric}`)}
            </Text>
            <Numeral
              variant="subheading"
              reading={
                reading.metric === 'spin' ? {...reading, unit: ''} : reading
              }
            />
          </View>
        ))}
        <Icon icon={ChevronUp} size={18} tone="muted" />
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={club}
        onClose={() => setIsSheetVisible(false)}>
        <ShotDetails shot={shot} />
      </Sheet>
    </>
  );
}
