import {Numeral} from 'components/Numeral';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectUnitSet} from 'data/monitor/monitorSelectors';
import type {Metric} from 'features/shots/shotMetrics';
import {t} from 'i18n';
import {formatReading} from 'i18n/formatShots';
import {useWindowDimensions, View} from 'react-native';
import {styles} from './styles';

const TILE_METRICS: Metric[] = [
  'ballSpeed',
  'launch',
  'spin',
  'apex',
  'clubSpeed',
  'smash',
];
const MIN_THREE_COLUMN_WIDTH = 360;

type Props = {getSiValue(metric: Metric): number | null};

export function ShotTiles({getSiValue}: Props) {
  const units = useAppSelector(selectUnitSet);
  const {width, fontScale} = useWindowDimensions();
  const columnStyle =
    width / fontScale >= MIN_THREE_COLUMN_WIDTH ? styles.third : styles.half;
  return (
    <View style={styles.grid}>
      {TILE_METRICS.map(metric => {
        const reading = formatReading(metric, getSiValue(metric), units);
        // Five digits leave no room for the unit, so the label has it.
        const isSpin = metric === 'spin';
        return (
          <View
            key={metric}
            accessible
            role="group"
            aria-label={reading.description}
            style={[styles.tile, columnStyle]}>
            <Text variant="label" tone="muted" numberOfLines={1}>
              {t(isSpin ? 'shots.spinRpm' : `shots.metrics.${metric}`)}
            </Text>
            <Numeral
              variant="title"
              reading={isSpin ? {...reading, unit: ''} : reading}
            />
          </View>
        );
      })}
    </View>
  );
}
