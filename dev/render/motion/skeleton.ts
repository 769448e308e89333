import {Euler, MathUtils, Quaternion, Vector3} from 'three';

import type {Pose} from './pose';

export type Transform = {position: Vector3; rotation: Quaternion};
export type Limb = {root: Vector3; joint: Vector3; end: Vector3};
export type Skeleton = {clubHead: Vector3} & Record<
  'pelvis' | 'chest' | 'head' | 'club' | 'leadFoot' | 'trailFoot',
  Transform
> &
  Record<'leadArm' | 'trailArm' | 'leadLeg' | 'trailLeg', Limb>;

const {degToRad} = MathUtils;
const THIGH_LENGTH_M = 0.435;
const UPPER_ARM_LENGTH_M = 0.305;
const MIN_CLUB_HEAD_HEIGHT_M = 0.02;

function createRotation(x: number, y: number, z: number, order: 'ZXY' | 'YXZ') {
  return new Quaternion().setFromEuler(
    new Euler(degToRad(x), degToRad(y), degToRad(z), order),
  );
}

export function toWorld(
  {position, rotation}: Transform,
  x: number,
  y: number,
  z: number,
): Vector3 {
  return new Vector3(x, y, z).applyQuaternion(rotation).add(position);
}

/** Inverse kinematics of two equal bones; the joint bends towards `pole`. */
function solveLimb(
  root: Vector3,
  end: Vector3,
  boneLengthM: number,
  pole: Vector3,
): Limb {
  const axis = end.clone().sub(root);
  // A minimum bend keeps the limb's plane defined when it is fully extended.
  const bendM = Math.sqrt(
    Math.max(boneLengthM ** 2 - axis.lengthSq() / 4, 0.0001),
  );
  const bend = pole.clone().sub(root).projectOnPlane(axis).setLength(bendM);
  return {root, end, joint: root.clone().lerp(end, 0.5).add(bend)};
}

export function solveTorso(
  pose: Pose,
): Record<'pelvis' | 'chest' | 'head', Transform> {
  const {spineBend, spineTilt, chestTurn, headTurn} = pose;
  const pelvis = {
    position: new Vector3(pose.pelvisX, pose.pelvisY, pose.pelvisZ),
    rotation: createRotation(
      spineBend * 0.55,
      pose.pelvisTurn,
      spineTilt * 0.4,
      'ZXY',
    ),
  };
  const rotation = createRotation(spineBend, chestTurn, spineTilt, 'ZXY');
  const chest = {
    position: toWorld({...pelvis, rotation}, 0, 0.52, 0),
    rotation,
  };
  const head = {
    position: toWorld(chest, 0, 0.205, 0.025),
    rotation: createRotation(spineBend * 0.72, headTurn, spineTilt, 'ZXY'),
  };
  return {pelvis, chest, head};
}

export function getShoulder(chest: Transform, side: 1 | -1): Vector3 {
  return toWorld(chest, side * 0.18, -0.02, 0.015);
}

function solveClub(pose: Pose, leadShoulder: Vector3, lengthM: number) {
  const armRotation = createRotation(-pose.armDepth, 0, pose.armAngle, 'ZXY');
  const hands = new Vector3(0, -pose.armReach, 0)
    .applyQuaternion(armRotation)
    .add(leadShoulder);
  const rotation = createRotation(
    -pose.planeTilt,
    pose.planeTurn,
    pose.shaftAngle,
    'YXZ',
  );
  // The face rolls open in the backswing and closed after impact.
  const rollDeg = MathUtils.clamp(pose.shaftAngle, -90, 90);
  rotation.multiply(createRotation(0, rollDeg, 0, 'YXZ'));
  const club = {position: hands, rotation};
  const clubHead = toWorld(club, 0, -lengthM, 0);
  const liftM = Math.max(MIN_CLUB_HEAD_HEIGHT_M - clubHead.y, 0);
  hands.y += liftM;
  clubHead.y += liftM;
  return {club, clubHead};
}

function solveLeg(pelvis: Transform, foot: Transform, side: 1 | -1): Limb {
  const hip = toWorld(pelvis, side * 0.088, 0, 0);
  const ankle = toWorld(foot, 0, 0.085, -0.2);
  const pole = toWorld(pelvis, 0, 0, 1).lerp(toWorld(foot, 0, 0.6, 1), 0.45);
  return solveLimb(hip, ankle, THIGH_LENGTH_M, pole);
}

/** A foot's origin is the tip of its toe, about which the heel lifts. */
function solveFeet(pose: Pose) {
  const lift = pose.trailHeelLift;
  return {
    leadFoot: {
      position: new Vector3(pose.leadFootX + 0.04, pose.leadFootY, 0.17),
      rotation: createRotation(0, 20, 0, 'YXZ'),
    },
    trailFoot: {
      position: new Vector3(pose.trailFootX, pose.trailFootY, 0.17),
      rotation: createRotation(lift, lift - 6, 0, 'YXZ'),
    },
  };
}

export function solveSkeleton(pose: Pose, clubLengthM: number): Skeleton {
  const {pelvis, chest, head} = solveTorso(pose);
  const {club, clubHead} = solveClub(pose, getShoulder(chest, 1), clubLengthM);
  const {leadFoot, trailFoot} = solveFeet(pose);
  const solveArm = (side: 1 | -1) =>
    solveLimb(
      getShoulder(chest, side),
      toWorld(club, 0, side * 0.035, 0),
      UPPER_ARM_LENGTH_M,
      toWorld(chest, side * 0.45, -1, 0.05),
    );
  return {
    pelvis,
    chest,
    head,
    club,
    clubHead,
    leadFoot,
    trailFoot,
    leadArm: solveArm(1),
    trailArm: solveArm(-1),
    leadLeg: solveLeg(pelvis, leadFoot, 1),
    trailLeg: solveLeg(pelvis, trailFoot, -1),
  };
}
