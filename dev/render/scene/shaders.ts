import {BackSide, Color, ShaderMaterial} from 'three';

import type {Sky} from './palettes';

const vertexShader = `
  varying vec3 worldPosition;
  void main() {
    worldPosition = (modelMatrix * vec4(position, 1.0)).xyz;
    gl_Position = projectionMatrix * viewMatrix * vec4(worldPosition, 1.0);
  }`;

const NOISE = `
  varying vec3 worldPosition;
  float hash(vec2 point) {
    vec3 mixed = fract(point.xyx * 0.1031);
    mixed += dot(mixed, mixed.yzx + 33.33);
    return fract((mixed.x + mixed.y) * mixed.z);
  }
  float noise(vec2 point) {
    vec2 cell = floor(point);
    vec2 weight = smoothstep(0.0, 1.0, fract(point));
    return mix(
      mix(hash(cell), hash(cell + vec2(1, 0)), weight.x),
      mix(hash(cell + vec2(0, 1)), hash(cell + vec2(1, 1)), weight.x),
      weight.y);
  }
  float fractalNoise(vec2 point) {
    return 0.52 * noise(point) + 0.27 * noise(point * 2.1 + 7.0)
      + 0.14 * noise(point * 4.3 + 3.0) + 0.07 * noise(point * 9.1);
  }`;

export function createSkyMaterial(sky: Sky): ShaderMaterial {
  return new ShaderMaterial({
    side: BackSide,
    uniforms: {
      zenith: {value: new Color(sky.zenith)},
      horizon: {value: new Color(sky.horizon)},
      cloud: {value: new Color(sky.cloud)},
      cloudCover: {value: sky.cloudCover},
    },
    vertexShader,
    fragmentShader: `${NOISE}
      uniform vec3 zenith, horizon, cloud;
      uniform float cloudCover;
      void main() {
        vec3 direction = normalize(worldPosition);
        float height = max(direction.y, 0.0);
        vec3 color = mix(zenith, horizon, exp(-height * 7.0));
        float density = fractalNoise(direction.xz / (height + 0.14) * 1.7 + 20.0);
        float opacity = smoothstep(0.95 - cloudCover, 1.25 - cloudCover, density);
        gl_FragColor = vec4(mix(color, cloud, opacity * 0.6), 1.0);
        #include <colorspace_fragment>
      }`,
  });
}

/** `roughness` scales the grain: 1 for a fairway, less for a green. */
export function createTurfMaterial(
  sky: Sky,
  roughness: number,
): ShaderMaterial {
  return new ShaderMaterial({
    uniforms: {
      dark: {value: new Color('#568c38')},
      light: {value: new Color('#6ea545')},
      tint: {value: new Color(sky.turfTint)},
      horizon: {value: new Color(sky.horizon)},
      roughness: {value: roughness},
    },
    vertexShader,
    fragmentShader: `${NOISE}
      uniform vec3 dark, light, tint, horizon;
      uniform float roughness;
      void main() {
        vec2 point = worldPosition.xz;
        float range = distance(worldPosition, cameraPosition);
        float wave = sin((point.y + 0.3 * point.x) * 1.9 + 0.6);
        float edge = 0.12 + fwidth(wave);
        float stripe = mix(smoothstep(-edge, edge, wave), 0.5, smoothstep(25.0, 80.0, range));
        vec3 color = mix(dark, light, stripe);
        color *= 0.84 + 0.32 * fractalNoise(point * 0.25);
        float grain = 0.65 * noise(point * 85.0) + 0.35 * noise(point * 21.0) - 0.5;
        color *= 1.0 + grain * 0.6 * roughness * exp(-range * 0.06);
        color = mix(color * tint, horizon, 0.16 * smoothstep(10.0, 120.0, range));
        gl_FragColor = vec4(color, 1.0);
        #include <colorspace_fragment>
      }`,
  });
}
