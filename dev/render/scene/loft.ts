import {
  BufferAttribute,
  BufferGeometry,
  Matrix4,
  type Mesh,
  QuadraticBezierCurve3,
  Quaternion,
  Vector3,
} from 'three';

import {type Limb, toWorld, type Transform} from '../motion/skeleton';
import {createPart} from './parts';

/** An elliptical cross-section at parameter `t` of a path; radii in metres. */
export type Section = [t: number, radiusX: number, radiusZ?: number];

/** Returns the frame whose y axis follows the path at parameter `t`. */
export type Path = (t: number) => Transform;

const SIDE_COUNT = 18;

/** A surface through `sections`, which `followPath` bends along a path. */
export function createLoft(
  sections: Section[],
  color: string,
): {mesh: Mesh; followPath: (path: Path) => void} {
  const vertexCount = sections.length * SIDE_COUNT;
  const positions = new BufferAttribute(new Float32Array(vertexCount * 3), 3);
  const indexes = [];
  for (let vertex = 0; vertex < vertexCount - SIDE_COUNT; vertex++) {
    const next = vertex - (vertex % SIDE_COUNT) + ((vertex + 1) % SIDE_COUNT);
    indexes.push(vertex, next, vertex + SIDE_COUNT);
    indexes.push(next, next + SIDE_COUNT, vertex + SIDE_COUNT);
  }
  const geometry = new BufferGeometry()
    .setAttribute('position', positions)
    .setIndex(indexes);
  const mesh = createPart(geometry, color);
  mesh.frustumCulled = false;

  const followPath = (path: Path) => {
    sections.forEach(([t, radiusX, radiusZ = radiusX], sectionIndex) => {
      const frame = path(t);
      for (let side = 0; side < SIDE_COUNT; side++) {
        const angleRad = (side / SIDE_COUNT) * 2 * Math.PI;
        const {x, y, z} = toWorld(
          frame,
          Math.sin(angleRad) * radiusX,
          0,
          Math.cos(angleRad) * radiusZ,
        );
        positions.setXYZ(sectionIndex * SIDE_COUNT + side, x, y, z);
      }
    });
    positions.needsUpdate = true;
    geometry.computeVertexNormals();
  };
  return {mesh, followPath};
}

/** `t` is 0 at the root and 1 at the end; the joint is rounded over 0.4–0.6. */
export function createLimbPath({root, joint, end}: Limb): Path {
  const corner = new QuadraticBezierCurve3(
    root.clone().lerp(joint, 0.8),
    joint,
    joint.clone().lerp(end, 0.2),
  );
  const getPoint = (t: number) => {
    if (t < 0.4) {
      return root.clone().lerp(joint, t * 2);
    }
    return t > 0.6
      ? joint.clone().lerp(end, t * 2 - 1)
      : corner.getPoint((t - 0.4) * 5);
  };
  const hinge = joint
    .clone()
    .sub(root)
    .cross(end.clone().sub(joint))
    .normalize();
  return t => {
    const position = getPoint(t);
    const tangent = getPoint(t + 0.001)
      .sub(position)
      .normalize();
    const normal = new Vector3().crossVectors(hinge, tangent);
    const basis = new Matrix4().makeBasis(hinge, tangent, normal);
    return {position, rotation: new Quaternion().setFromRotationMatrix(basis)};
  };
}

/** `t` is 0 at the hip joints and 1 at the shoulders. */
export function createSpinePath(pelvis: Transform, chest: Transform): Path {
  const curve = new QuadraticBezierCurve3(
    pelvis.position,
    toWorld(pelvis, 0, 0.26, 0).lerp(toWorld(chest, 0, -0.26, 0), 0.6),
    chest.position,
  );
  return t => ({
    position: curve.getPoint(t),
    rotation: pelvis.rotation
      .clone()
      .slerp(chest.rotation, Math.min(Math.max(t / 0.8, 0), 1)),
  });
}
