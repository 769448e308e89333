import {PlotLabel} from 'components/PlotLabel';
import {Text} from 'components/Text';
import type {FlightPoint} from 'features/ball-flight/simulateFlight';
import {createScale, listTicks} from 'features/shots/plotAxis';
import {convertFromSi, convertToSi, type Unit} from 'features/shots/units';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {t} from 'i18n';
import {useId} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {colors} from 'theme';
import {PLOT_HEIGHT, styles} from './styles';

const GROUND_Y = PLOT_HEIGHT - 20;
const MARGIN = 5;
const EMPTY_RANGE_M = 150;
const MIN_RANGE_M = 20;
/** Keeps a low shot low, where the scale would otherwise stretch it to full height. */
const MIN_HEIGHT_RANGE_M = 25;

type Props = {
  path: FlightPoint[];
  earlierPaths: FlightPoint[][];
  /** 0 means no target. */
  targetDistanceM: number;
  unit: Unit;
};

function FlightGraphics({
  path,
  earlierPaths,
  targetDistanceM,
  unit,
  width,
}: Props & {width: number}) {
  const gradientId = useId();
  const points = [path, ...earlierPaths].flat();
  const furthestM = Math.max(
    targetDistanceM,
    ...points.map(point => point.distanceM),
  );
  const rangeM = Math.max(MIN_RANGE_M, furthestM || EMPTY_RANGE_M) * 1.07;
  const heightRangeM = Math.max(
    MIN_HEIGHT_RANGE_M,
    ...points.map(point => point.heightM),
  );
  const getX = createScale([0, rangeM], [MARGIN, width - 2 * MARGIN]);
  const getY = createScale([0, heightRangeM], [GROUND_Y, MARGIN]);
  const toSvgPath = (flightPath: FlightPoint[]) =>
    `M${flightPath.map(point => `${getX(point.distanceM).toFixed(1)} ${getY(point.heightM).toFixed(1)}`).join('L')}`;
  const landing = path.at(-1);
  const targetX = getX(targetDistanceM);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.trace} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.trace} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Line
        x1={0}
        x2={width}
        y1={GROUND_Y}
        y2={GROUND_Y}
        stroke={colors.track}
      />
      {listTicks(0, convertFromSi(rangeM, unit), 5).map(tick => (
        <PlotLabel
          key={tick}
          x={getX(convertToSi(tick, unit))}
          y={PLOT_HEIGHT - 2}
          text={String(tick)}
        />
      ))}
      {earlierPaths.map((earlierPath, index) => (
        <Path
          key={index}
          d={toSvgPath(earlierPath)}
          fill="none"
          stroke={colors.outlineStrong}
          strokeWidth={1.5}
        />
      ))}
      {targetDistanceM > 0 && (
        <Path
          d={`M${targetX} ${GROUND_Y}v-24l10 4l-10 4`}
          fill={colors.success}
          stroke={colors.success}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      {landing && (
        <>
          <Path
            d={toSvgPath(path)}
            fill={`url(#${gradientId})`}
            stroke={colors.trace}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle
            cx={getX(landing.distanceM)}
            cy={GROUND_Y}
            r={4.5}
            fill={colors.text}
          />
        </>
      )}
    </Svg>
  );
}

export function FlightPlot({
  emptyMessage,
  ...props
}: Props & {emptyMessage: string | null}) {
  const [size, onLayout] = useLayoutSize();
  const label = emptyMessage ?? t('shots.card.flight');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={styles.plot}>
      {size && <FlightGraphics {...props} width={size.width} />}
      {emptyMessage && (
        <Text
          variant="detail"
          tone="muted"
          isCentered
          style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      )}
    </View>
  );
}
