import {Group, type Object3D} from 'three';

import type {ClubName} from '../motion/clubs';
import type {Skeleton, Transform} from '../motion/skeleton';
import {createClub, createHead, createShoe} from './equipment';
import {
  createLimbPath,
  createLoft,
  createSpinePath,
  type Section,
} from './loft';
import {type OutfitName, OUTFITS} from './palettes';

// prettier-ignore
const SECTIONS = {
  hips: [[-0.2, 0], [-0.17, 0.09, 0.07], [-0.08, 0.158, 0.108], [0.02, 0.174, 0.122], [0.12, 0.166, 0.116], [0.22, 0.152, 0.106]],
  belt: [[0.185, 0.15, 0.1], [0.19, 0.16, 0.114], [0.255, 0.156, 0.111], [0.26, 0.14, 0.1]],
  shirt: [[0.24, 0.145, 0.1], [0.29, 0.157, 0.112], [0.4, 0.157, 0.112], [0.52, 0.163, 0.116], [0.65, 0.174, 0.124], [0.78, 0.184, 0.128], [0.9, 0.19, 0.118], [0.98, 0.204, 0.1], [1.045, 0.184, 0.082], [1.11, 0.1, 0.066], [1.14, 0.05]],
  collar: [[1.1, 0.088, 0.082], [1.14, 0.074], [1.19, 0.06], [1.19, 0.045]],
  neck: [[1.1, 0.052], [1.22, 0.047], [1.36, 0.05]],
  sleeve: [[-0.068, 0], [-0.056, 0.027], [-0.025, 0.046], [0.03, 0.059], [0.12, 0.061], [0.29, 0.055], [0.295, 0.04]],
  arm: [[0.2, 0.048], [0.32, 0.047], [0.4, 0.043], [0.45, 0.04], [0.5, 0.039], [0.55, 0.04], [0.62, 0.043], [0.74, 0.036], [0.88, 0.026], [0.94, 0.03], [1, 0.028]],
  leg: [[-0.1, 0], [-0.06, 0.06], [0.02, 0.092], [0.14, 0.094], [0.28, 0.084], [0.4, 0.073], [0.45, 0.069], [0.5, 0.067], [0.55, 0.065], [0.66, 0.066], [0.8, 0.058], [0.94, 0.051], [1, 0.054], [1.005, 0]],
} satisfies Record<string, Section[]>;

function applyTransform(object: Object3D, transform: Transform): void {
  object.position.copy(transform.position);
  object.quaternion.copy(transform.rotation);
}

export function createGolfer(
  outfitName: OutfitName,
  clubName: ClubName,
): {group: Group; applySkeleton: (skeleton: Skeleton) => void} {
  const {shirt, trousers, cap, belt, skin} = OUTFITS[outfitName];
  const torsoLofts = [
    createLoft(SECTIONS.hips, trousers),
    createLoft(SECTIONS.belt, belt),
    createLoft(SECTIONS.shirt, shirt),
    createLoft(SECTIONS.collar, shirt),
    createLoft(SECTIONS.neck, skin),
  ];
  const limbLofts = [
    ...(['leadArm', 'trailArm'] as const).flatMap(limb => [
      {limb, ...createLoft(SECTIONS.sleeve, shirt)},
      {limb, ...createLoft(SECTIONS.arm, skin)},
    ]),
    ...(['leadLeg', 'trailLeg'] as const).map(limb => ({
      limb,
      ...createLoft(SECTIONS.leg, trousers),
    })),
  ];
  const rigidParts = [
    {bone: 'head', object: createHead(skin, cap)},
    {bone: 'club', object: createClub(clubName, skin)},
    {bone: 'leadFoot', object: createShoe()},
    {bone: 'trailFoot', object: createShoe()},
  ] as const;

  const group = new Group().add(
    ...[...torsoLofts, ...limbLofts].map(({mesh}) => mesh),
    ...rigidParts.map(({object}) => object),
  );

  const applySkeleton = (skeleton: Skeleton) => {
    const spinePath = createSpinePath(skeleton.pelvis, skeleton.chest);
    for (const {followPath} of torsoLofts) {
      followPath(spinePath);
    }
    for (const {limb, followPath} of limbLofts) {
      followPath(createLimbPath(skeleton[limb]));
    }
    for (const {bone, object} of rigidParts) {
      applyTransform(object, skeleton[bone]);
    }
  };
  return {group, applySkeleton};
}
