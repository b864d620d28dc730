export type Vector = { x: number; y: number; z: number };

export function createVector(x = 0, y = 0, z = 0): Vector {
  return { x, y, z };
}

export function setVector(target: Vector, x: number, y: number, z: number): void {
  target.x = x;
  target.y = y;
  target.z = z;
}

/** Moves `target` towards `source` by the fraction `weight`. */
export function blendVector(target: Vector, source: Vector, weight: number): void {
  target.x += (source.x - target.x) * weight;
  target.y += (source.y - target.y) * weight;
  target.z += (source.z - target.z) * weight;
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return createVector(
    first.y * second.z - first.z * second.y,
    first.z * second.x - first.x * second.z,
    first.x * second.y - first.y * second.x,
  );
}

export function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function getSquaredDistance(first: Vector, second: Vector): number {
  const x = first.x - second.x;
  const y = first.y - second.y;
  const z = first.z - second.z;
  return x * x + y * y + z * z;
}

export function getUnitVector(vector: Vector): Vector {
  const length = getLength(vector);
  return createVector(vector.x / length, vector.y / length, vector.z / length);
}

export function getAngleRad(first: Vector, second: Vector): number {
  return Math.atan2(getLength(getCrossProduct(first, second)), getDotProduct(first, second));
}

export function getMeanVector(vectors: Vector[]): Vector {
  const mean = createVector();
  vectors.forEach((vector, index) => blendVector(mean, vector, 1 / (index + 1)));
  return mean;
}
