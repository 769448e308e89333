import {DirectionalLight, HemisphereLight, type Light, MathUtils} from 'three';

import type {Sky} from './palettes';

/** The sun is behind the camera's right shoulder. */
export function createLights(sky: Sky, headingRad: number): Light[] {
  const sun = new DirectionalLight(sky.sunColor, sky.sunIntensity);
  sun.position.setFromSphericalCoords(
    8,
    MathUtils.degToRad(90 - sky.sunElevationDeg),
    headingRad + Math.PI + 0.85,
  );
  sun.castShadow = true;
  sun.shadow.mapSize.set(1024, 1024);
  sun.shadow.radius = 2.5;
  sun.shadow.normalBias = 0.02;
  const bounds = {left: -2.6, right: 2.6, top: 2.8, bottom: -1.8, far: 16};
  Object.assign(sun.shadow.camera, bounds);
  return [sun, new HemisphereLight('#e6eefa', '#8d9470', 1.5)];
}
