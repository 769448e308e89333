import {PlotLabel} from 'components/PlotLabel';
import {useAppSelector} from 'data/hooks';
import {selectUnitSet} from 'data/monitor/monitorSelectors';
import type {Size} from 'features/geometry/types';
import {calculateBounds, type Landing} from 'features/shots/dispersion';
import {createScale, listTicks} from 'features/shots/plotAxis';
import {convertFromSi, convertToSi} from 'features/shots/units';
import {t} from 'i18n';
import Svg, {Circle, G, Line} from 'react-native-svg';
import {colors} from 'theme';

const AXIS_WIDTH = 46;
const AXIS_HEIGHT = 22;
const MARGIN = 16;

type Props = {
  landings: Landing[];
  size: Size;
  getClubColor(club: string): string;
};

function formatOffsetTick(tick: number): string {
  return tick === 0
    ? '0'
    : t(tick < 0 ? 'shots.session.left' : 'shots.session.right', {
        distance: Math.abs(tick),
      });
}

export function DispersionGraphics({
  landings,
  size: {width, height},
  getClubColor,
}: Props) {
  const unit = useAppSelector(selectUnitSet).distance;
  const {halfWidthM, minCarryM, maxCarryM} = calculateBounds(landings);
  const bottomY = height - AXIS_HEIGHT;
  const getX = createScale(
    [-halfWidthM, halfWidthM],
    [AXIS_WIDTH + MARGIN, width - MARGIN],
  );
  const getY = createScale([minCarryM, maxCarryM], [bottomY, MARGIN]);
  const listUnitTicks = (minM: number, maxM: number) =>
    listTicks(convertFromSi(minM, unit), convertFromSi(maxM, unit), 6);

  return (
    <Svg width={width} height={height}>
      {listUnitTicks(minCarryM, maxCarryM).map(tick => {
        const y = getY(convertToSi(tick, unit));
        return (
          <G key={tick}>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={y}
              y2={y}
              stroke={colors.outline}
            />
            <PlotLabel
              x={0}
              y={y + 4}
              anchor="start"
              text={`${tick} ${t(`shots.units.${unit.symbol}`)}`}
            />
          </G>
        );
      })}
      {listUnitTicks(-halfWidthM, halfWidthM).map(tick => (
        <PlotLabel
          key={tick}
          x={getX(convertToSi(tick, unit))}
          y={height - 3}
          text={formatOffsetTick(tick)}
        />
      ))}
      <Line
        x1={getX(0)}
        x2={getX(0)}
        y1={0}
        y2={bottomY}
        stroke={colors.outlineStrong}
        strokeDasharray="4 4"
      />
      {landings.map(({club, lateralOffsetM, carryM}, index) => (
        <Circle
          key={index}
          cx={getX(lateralOffsetM)}
          cy={getY(carryM)}
          r={5}
          fill={getClubColor(club)}
          stroke={colors.panel}
        />
      ))}
    </Svg>
  );
}
