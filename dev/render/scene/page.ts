import type {Size} from 'features/geometry/types';
import {
  Mesh,
  MeshLambertMaterial,
  type PerspectiveCamera,
  PlaneGeometry,
  Scene,
  ShadowMaterial,
  SphereGeometry,
  Vector3,
  WebGLRenderer,
} from 'three';

import {createCamera, type Framing} from '../camera';
import {BALL_RADIUS_M} from '../motion/clubs';
import type {Take} from '../takes';
import {createTimeline} from '../timeline';
import {createCourse} from './course';
import {createGolfer} from './golfer';
import {createLights} from './lights';
import {SKIES} from './palettes';

declare global {
  interface Window {
    /** Renders the background of `take` and defines `renderFrame`. */
    loadTake: (take: Take, framing: Framing) => void;
    /** Returns a base64 JPEG. */
    renderFrame: (frameIndex: number) => string;
  }
}

const renderer = new WebGLRenderer({antialias: true, alpha: true});

function createContext({width, height}: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`no 2D context for a ${width}x${height} canvas`);
  }
  return context;
}

function getHeadingRad(camera: PerspectiveCamera): number {
  const {x, z} = camera.getWorldDirection(new Vector3());
  return Math.atan2(x, z);
}

function renderBackground(take: Take, camera: PerspectiveCamera, size: Size) {
  const sky = SKIES[take.sky];
  const headingRad = getHeadingRad(camera);
  const course = createCourse(sky, headingRad, take.club);
  renderer.shadowMap.enabled = false;
  renderer.render(course.add(...createLights(sky, headingRad)), camera);
  const context = createContext(size);
  context.drawImage(renderer.domElement, 0, 0);
  return context.canvas;
}

function createBall(): Mesh {
  const ball = new Mesh(
    new SphereGeometry(BALL_RADIUS_M, 16, 12),
    new MeshLambertMaterial({color: '#ffffff', emissive: '#8c8c8c'}),
  );
  ball.castShadow = true;
  return ball;
}

function createShadowReceiver(opacity: number): Mesh {
  const ground = new Mesh(
    new PlaneGeometry(8, 7).rotateX(-Math.PI / 2),
    new ShadowMaterial({color: '#06140a', opacity}),
  );
  ground.receiveShadow = true;
  return ground;
}

// The camera is static, so each frame draws only what moves over one background.
window.loadTake = (take, framing) => {
  const sky = SKIES[take.sky];
  const camera = createCamera(take, framing);
  renderer.setSize(framing.width, framing.height);
  const background = renderBackground(take, camera, framing);

  const timeline = createTimeline(take);
  const golfer = createGolfer(take.outfit, take.club);
  const ball = createBall();
  const foreground = new Scene().add(
    golfer.group,
    ball,
    createShadowReceiver(sky.shadowOpacity),
    ...createLights(sky, getHeadingRad(camera)),
  );
  const output = createContext(framing);
  renderer.shadowMap.enabled = true;

  window.renderFrame = frameIndex => {
    const {skeleton, ballPosition} = timeline.getFrame(frameIndex);
    golfer.applySkeleton(skeleton);
    ball.visible = ballPosition !== null;
    ball.position.copy(ballPosition ?? ball.position);
    renderer.render(foreground, camera);
    output.drawImage(background, 0, 0);
    output.drawImage(renderer.domElement, 0, 0);
    return output.canvas.toDataURL('image/jpeg', 0.96).split(',')[1];
  };
};
