import {
  type BufferGeometry,
  Mesh,
  MeshLambertMaterial,
  SphereGeometry,
  type Vector3Tuple,
} from 'three';

export function createPart(
  geometry: BufferGeometry,
  color: string,
  position: Vector3Tuple = [0, 0, 0],
): Mesh {
  const mesh = new Mesh(geometry, new MeshLambertMaterial({color}));
  mesh.position.set(...position);
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
}

export function createEllipsoid(
  radii: Vector3Tuple,
  color: string,
  position?: Vector3Tuple,
): Mesh {
  const geometry = new SphereGeometry(1, 16, 12).scale(...radii);
  return createPart(geometry, color, position);
}

/** The upper half of an ellipsoid. */
export function createDome(
  radii: Vector3Tuple,
  color: string,
  position?: Vector3Tuple,
): Mesh {
  const geometry = new SphereGeometry(1, 20, 8, 0, 2 * Math.PI, 0, Math.PI / 2);
  return createPart(geometry.scale(...radii), color, position);
}
