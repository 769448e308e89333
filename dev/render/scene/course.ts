import {
  CircleGeometry,
  Color,
  ConeGeometry,
  CylinderGeometry,
  Fog,
  IcosahedronGeometry,
  InstancedMesh,
  MathUtils,
  Matrix4,
  Mesh,
  MeshLambertMaterial,
  PlaneGeometry,
  Scene,
  SphereGeometry,
  Vector3,
} from 'three';

import {HOLE_POSITION} from '../motion/ball';
import {BALL_RADIUS_M, type ClubName, CLUBS} from '../motion/clubs';
import type {Sky} from './palettes';
import {createPart} from './parts';
import {createSkyMaterial, createTurfMaterial} from './shaders';

const TREE_COUNT = 130;
const CLUMPS_PER_TREE = 130;

function getRandom(min: number, max: number): number {
  return MathUtils.lerp(min, max, MathUtils.seededRandom());
}

/** An arc of trees centred on `headingRad`; each crown is many leaf clumps. */
function createTreeLine(headingRad: number): InstancedMesh {
  const trees = new InstancedMesh(
    new IcosahedronGeometry(1, 0),
    new MeshLambertMaterial(),
    TREE_COUNT * CLUMPS_PER_TREE,
  );
  for (let treeIndex = 0; treeIndex < TREE_COUNT; treeIndex++) {
    const angleRad = headingRad + (treeIndex / TREE_COUNT - 0.5) * 1.7;
    const rangeM = getRandom(88, 125);
    const heightM = getRandom(2, 5.2) * (rangeM / 100) ** 2;
    const crown = new Vector3(getRandom(2, 3.4), heightM, getRandom(2, 3.4));
    const centre = new Vector3().setFromCylindricalCoords(
      rangeM,
      angleRad,
      heightM * 0.65,
    );
    const hue = getRandom(0.24, 0.32);
    for (let clumpIndex = 0; clumpIndex < CLUMPS_PER_TREE; clumpIndex++) {
      const index = treeIndex * CLUMPS_PER_TREE + clumpIndex;
      const offset = new Vector3().setFromSphericalCoords(
        getRandom(0.65, 1),
        Math.acos(getRandom(-0.7, 1)),
        getRandom(0, 2 * Math.PI),
      );
      const lightness = 0.062 + 0.035 * offset.y + getRandom(0, 0.025);
      const radiusM = getRandom(0.4, 0.95);
      const matrix = new Matrix4()
        .makeRotationY(getRandom(0, Math.PI))
        .scale(new Vector3(radiusM, radiusM * 0.8, radiusM))
        .setPosition(offset.multiply(crown).add(centre));
      trees.setMatrixAt(index, matrix);
      trees.setColorAt(index, new Color().setHSL(hue, 0.58, lightness));
    }
  }
  return trees;
}

function createFlag(x: number, z: number): Mesh[] {
  const cloth = new ConeGeometry(0.22, 0.7, 4).rotateX(Math.PI / 2);
  return [
    createPart(new CylinderGeometry(0.025, 0.025, 2.3), '#f4f4f2', [
      x,
      1.15,
      z,
    ]),
    createPart(cloth, '#db242c', [x, 2.08, z + 0.35]),
  ];
}

function createHole(): Mesh {
  const geometry = new CircleGeometry(0.06, 24).rotateX(-Math.PI / 2);
  const {x, z} = HOLE_POSITION;
  return createPart(geometry, '#10160c', [x, 0.004, z]);
}

function createTeePeg(): Mesh {
  const [x, y, z] = CLUBS.driver.ballPosition;
  const heightM = y - BALL_RADIUS_M;
  const geometry = new CylinderGeometry(0.006, 0.003, heightM);
  return createPart(geometry, '#c9a36a', [x, heightM / 2, z]);
}

/** Everything that does not move. `headingRad` is the camera's direction. */
export function createCourse(
  sky: Sky,
  headingRad: number,
  clubName: ClubName,
): Scene {
  // Passing a seed resets the generator, so that renders are repeatable.
  MathUtils.seededRandom(7);
  const isGreen = clubName === 'putter';
  const scene = new Scene();
  scene.fog = new Fog(sky.horizon, 40, 900);
  scene.add(
    new Mesh(new SphereGeometry(400), createSkyMaterial(sky)),
    new Mesh(
      new PlaneGeometry(300, 300, 30, 30).rotateX(-Math.PI / 2),
      createTurfMaterial(sky, isGreen ? 0.45 : 1),
    ),
    createTreeLine(headingRad),
    ...(isGreen ? [createHole()] : createFlag(70, 7)),
    ...(clubName === 'driver' ? [createTeePeg()] : []),
  );
  return scene;
}
