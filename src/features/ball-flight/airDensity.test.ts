import {calculateAirDensity} from './airDensity';

it.each([
  [0, 1.1839],
  [1000, 1.0501],
  [1609, 0.9748],
  [3000, 0.8192],
])('at %d m and 25 °C is %d kg/m³', (altitudeM, expectedDensity) => {
  expect(calculateAirDensity(altitudeM, 25)).toBeCloseTo(expectedDensity, 4);
});
