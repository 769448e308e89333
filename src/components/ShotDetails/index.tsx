import {Card} from 'components/Card';
import {Numeral} from 'components/Numeral';
import {ShotTiles} from 'components/ShotTiles';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectUnitSet} from 'data/monitor/monitorSelectors';
import {getFlightPath} from 'features/shots/shotFlight';
import {METRICS} from 'features/shots/shotMetrics';
import type {Shot} from 'features/shots/types';
import {t} from 'i18n';
import {formatShotReading} from 'i18n/formatShots';
import {useMemo} from 'react';
import {View} from 'react-native';
import {
  describeLateralOffset,
  describeMissingFlight,
  describeTargetDeviation,
} from './describeLanding';
import {FlightPlot} from './FlightPlot';
import {styles} from './styles';

const NO_SHOTS: Shot[] = [];

type Props = {
  /** Without it, each value is a dash. */
  shot: Shot | undefined;
  /** Drawn faintly behind the flight. */
  earlierShots?: Shot[];
  targetDistanceM?: number;
};

/** The distances, the flight and the tiles of one shot. */
export function ShotDetails({
  shot,
  earlierShots = NO_SHOTS,
  targetDistanceM = 0,
}: Props) {
  const units = useAppSelector(selectUnitSet);
  const path = useMemo(() => (shot ? getFlightPath(shot) : []), [shot]);
  const earlierPaths = useMemo(
    () => earlierShots.map(getFlightPath).filter(points => points.length > 0),
    [earlierShots],
  );
  const carry = formatShotReading('carry', shot, units);
  const total = formatShotReading('total', shot, units);
  const targetDeviation =
    shot?.carryM != null && targetDistanceM > 0
      ? describeTargetDeviation(shot.carryM, targetDistanceM, units)
      : null;

  return (
    <View style={styles.container}>
      <Card variant="highlighted">
        <View style={styles.distances}>
          <View
            accessible
            role="group"
            aria-label={carry.description}
            aria-live="polite"
            style={styles.carry}>
            <Text variant="label" tone="muted">
              {t('shots.metrics.carry')}
            </Text>
            <Numeral variant="display" reading={carry} />
          </View>
          <View style={styles.side}>
            <View
              accessible
              role="group"
              aria-label={total.description}
              style={styles.total}>
              <Text variant="label" tone="muted">
                {t('shots.metrics.total')}
              </Text>
              <Numeral variant="title" reading={total} />
            </View>
            {targetDeviation && (
              <Text
                variant="captionStrong"
                tone={targetDeviation.tone}
                style={styles.remark}>
                {targetDeviation.text}
              </Text>
            )}
            {shot?.lateralOffsetM != null && (
              <Text variant="captionStrong" tone="muted" style={styles.remark}>
                {describeLateralOffset(shot.lateralOffsetM, units)}
              </Text>
            )}
          </View>
        </View>
        <FlightPlot
          emptyMessage={describeMissingFlight(shot)}
          path={path}
          earlierPaths={path.length > 0 ? earlierPaths : []}
          targetDistanceM={targetDistanceM}
          unit={units.distance}
        />
      </Card>
      <ShotTiles
        getSiValue={metric => (shot ? METRICS[metric].readValue(shot) : null)}
      />
      <Text variant="caption" tone="muted">
        {t('shots.calculatedNote')}
      </Text>
    </View>
  );
}
