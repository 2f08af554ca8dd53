/** A rotated rectangle in pixels. `angle` is the reading direction in radians, clockwise from the x axis. */
export interface Box {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

/** Rotates `box` around the origin. */
export function rotateBox<Shape extends Box>(box: Shape, angle: number): Shape {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    ...box,
    centerX: box.centerX * cos - box.centerY * sin,
    centerY: box.centerX * sin + box.centerY * cos,
    angle: box.angle + angle,
  };
}

/** Moves `box` along its reading direction and, downward, across it. */
export function moveBox({ centerX, centerY, width, height, angle }: Box, along: number, across: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    centerX: centerX + along * cos - across * sin,
    centerY: centerY + along * sin + across * cos,
    width,
    height,
    angle,
  };
}

/** Returns the same rectangle with the opposite reading direction. */
export function reverseBox(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI };
}

/** Adds the multiple of π to `angle` that brings it closest to `referenceAngle`. */
export function alignAngle(angle: number, referenceAngle: number): number {
  return angle - Math.round((angle - referenceAngle) / Math.PI) * Math.PI;
}
