import {CapsuleGeometry, CylinderGeometry, Group, MathUtils} from 'three';
import {RoundedBoxGeometry} from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

import {type ClubName, CLUBS} from '../motion/clubs';
import {createDome, createEllipsoid, createPart} from './parts';

const WHITE = '#f4f4f2';
const BLACK = '#17181c';
const STEEL = '#c3c8cf';

/** The origin is the centre of the head, whose face points along x. */
function createClubHead(clubName: ClubName): Group {
  const head = new Group();
  if (clubName === 'driver') {
    head.rotation.x = MathUtils.degToRad(42);
    return head.add(
      createEllipsoid([0.056, 0.032, 0.062], BLACK, [-0.006, 0, 0.008]),
      createEllipsoid([0.014, 0.025, 0.05], '#737984', [0.036, 0, 0.008]),
    );
  }
  if (clubName === 'iron') {
    head.rotation.x = MathUtils.degToRad(30);
    const blade = new RoundedBoxGeometry(0.022, 0.052, 0.09, 2, 0.01);
    return head.add(
      createPart(blade.rotateZ(0.5), '#555b66', [0, 0.004, 0.02]),
    );
  }
  head.rotation.x = MathUtils.degToRad(14);
  const blade = new RoundedBoxGeometry(0.034, 0.028, 0.115, 2, 0.008);
  return head.add(createPart(blade, '#3a3e47'));
}

/** The club and both hands. The shaft runs from the origin along -y. */
export function createClub(clubName: ClubName, skinColor: string): Group {
  const {lengthM} = CLUBS[clubName];
  const head = createClubHead(clubName);
  head.position.y = -lengthM;
  const shaft = new CylinderGeometry(0.0085, 0.006, lengthM, 8);
  const grip = new CylinderGeometry(0.014, 0.011, 0.27, 8);
  return new Group().add(
    head,
    createPart(shaft, STEEL, [0, -lengthM / 2, 0]),
    createPart(grip, BLACK, [0, -0.03, 0]),
    createEllipsoid([0.038, 0.058, 0.04], WHITE, [0.008, 0.03, 0]),
    createEllipsoid([0.037, 0.054, 0.039], skinColor, [-0.008, -0.04, 0]),
    createEllipsoid([0.013, 0.036, 0.013], skinColor, [0.008, -0.075, 0.022]),
  );
}

/** The origin is the tip of the toe, on the ground; the toe points along z. */
export function createShoe(): Group {
  const sole = new CapsuleGeometry(0.052, 0.185, 6, 14)
    .rotateX(Math.PI / 2)
    .scale(1, 0.3, 1);
  return new Group().add(
    createPart(sole, '#30333a', [0, 0.013, -0.14]),
    createDome([0.052, 0.058, 0.11], WHITE, [0, 0.018, -0.108]),
    createDome([0.05, 0.098, 0.1], WHITE, [0, 0.018, -0.182]),
    createDome([0.053, 0.082, 0.035], '#30333a', [0, 0.018, -0.135]),
  );
}

/** The origin is the centre of the skull; the face points along z. */
export function createHead(skinColor: string, capColor: string): Group {
  const hairColor = '#33241b';
  const sideParts = [-1, 1].flatMap(side => [
    createEllipsoid([0.01, 0.024, 0.016], skinColor, [side * 0.08, -0.012, 0]),
    createEllipsoid([0.031, 0.018, 0.016], BLACK, [side * 0.032, 0, 0.081]),
    createEllipsoid([0.004, 0.005, 0.045], BLACK, [side * 0.074, 0.008, 0.035]),
  ]);
  const brim = createEllipsoid(
    [0.078, 0.008, 0.09],
    capColor,
    [0, 0.034, 0.088],
  );
  brim.rotation.x = 0.06;
  return new Group().add(
    createEllipsoid([0.079, 0.1, 0.094], skinColor),
    createEllipsoid([0.06, 0.066, 0.066], skinColor, [0, -0.052, 0.022]),
    createEllipsoid([0.013, 0.024, 0.018], skinColor, [0, -0.025, 0.092]),
    createEllipsoid([0.081, 0.072, 0.078], hairColor, [0, 0.008, -0.024]),
    createDome([0.087, 0.085, 0.103], capColor, [0, 0.03, -0.002]),
    brim,
    ...sideParts,
  );
}
