export type Unit = {
  symbol: 'm' | 'yd' | 'ft' | 'mph' | 'kmh';
  /** One of this unit, in m or m/s. */
  siValue: number;
};

export type UnitSet = {distance: Unit; altitude: Unit; speed: Unit};

const METRE: Unit = {symbol: 'm', siValue: 1};

export const UNIT_SETS: Record<'imperial' | 'metric', UnitSet> = {
  imperial: {
    distance: {symbol: 'yd', siValue: 0.9144},
    altitude: {symbol: 'ft', siValue: 0.3048},
    speed: {symbol: 'mph', siValue: 0.44704},
  },
  metric: {
    distance: METRE,
    altitude: METRE,
    speed: {symbol: 'kmh', siValue: 1 / 3.6},
  },
};

export function convertFromSi(value: number, unit: Unit): number {
  return value / unit.siValue;
}

export function convertToSi(value: number, unit: Unit): number {
  return value * unit.siValue;
}
