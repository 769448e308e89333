const SEA_LEVEL_PRESSURE_PA = 101_325;
/** In J/(kg·K). */
const DRY_AIR_GAS_CONSTANT = 287.05;

/** Density of dry air in kg/m³, at the standard atmosphere's pressure for `altitudeM`. */
export function calculateAirDensity(
  altitudeM: number,
  temperatureC: number,
): number {
  const pressurePa =
    SEA_LEVEL_PRESSURE_PA * (1 - 2.25577e-5 * altitudeM) ** 5.25588;
  return pressurePa / (DRY_AIR_GAS_CONSTANT * (temperatureC + 273.15));
}
