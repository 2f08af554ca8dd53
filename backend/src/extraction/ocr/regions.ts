import { alignAngle, type Box, rotateBox } from './box';

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_REGION_PIXELS = 12;
/** A region's own axis is reliable from this ratio of length to thickness. */
const MIN_LINE_ELONGATION = 2.5;
/** The model marks a shrunken core of each line; this is PaddleOCR's factor for restoring it. */
const UNCLIP_RATIO = 1.6;

interface Point {
  x: number;
  y: number;
}

/** Connected pixels that the detection model marked as text. */
interface Region {
  points: Point[];
  /** The principal axis, between -π/2 and π/2. */
  angle: number;
  elongation: number;
}

function measureRegion(points: Point[]): Region {
  const meanX = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const meanY = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  let [varianceX, varianceY, covariance] = [0, 0, 0];
  for (const { x, y } of points) {
    varianceX += (x - meanX) ** 2;
    varianceY += (y - meanY) ** 2;
    covariance += (x - meanX) * (y - meanY);
  }
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    points,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((varianceX + varianceY + spread) / Math.max(varianceX + varianceY - spread, 1)),
  };
}

export function findRegions(probabilities: Float32Array, width: number): Region[] {
  const visited = new Uint8Array(probabilities.length);
  const isUnvisitedText = (index: number): boolean =>
    visited[index] === 0 && (probabilities[index] ?? 0) > PIXEL_THRESHOLD;
  const regions: Region[] = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex += 1) {
    if (!isUnvisitedText(startIndex)) continue;
    const points: Point[] = [];
    const stack = [startIndex];
    let probabilitySum = 0;
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (!isUnvisitedText(index)) continue;
      visited[index] = 1;
      probabilitySum += probabilities[index] ?? 0;
      const x = index % width;
      points.push({ x: x + 0.5, y: Math.floor(index / width) + 0.5 });
      stack.push(index - width, index + width);
      if (x > 0) stack.push(index - 1);
      if (x < width - 1) stack.push(index + 1);
    }
    if (points.length >= MIN_REGION_PIXELS && probabilitySum / points.length >= MIN_MEAN_PROBABILITY) {
      regions.push(measureRegion(points));
    }
  }
  return regions;
}

/** Returns the median direction of the text lines, which is ambiguous by 180°. */
export function estimatePageAngle(regions: Region[]): number {
  const lines = regions.filter((region) => region.elongation >= MIN_LINE_ELONGATION);
  // Doubling the angles makes -90° and 90°, which are the same axis, add up instead of canceling.
  const sumSin = lines.reduce((sum, line) => sum + line.elongation * Math.sin(2 * line.angle), 0);
  const sumCos = lines.reduce((sum, line) => sum + line.elongation * Math.cos(2 * line.angle), 0);
  const meanAngle = Math.atan2(sumSin, sumCos) / 2;
  const angles = lines.map((line) => alignAngle(line.angle, meanAngle)).sort((a, b) => a - b);
  return angles[Math.floor(angles.length / 2)] ?? 0;
}

export function fitBox(region: Region, pageAngle: number): Box {
  const angle = region.elongation >= MIN_LINE_ELONGATION ? alignAngle(region.angle, pageAngle) : pageAngle;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of region.points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const [width, height] = [right - left + 1, bottom - top + 1];
  const padding = (width * height * UNCLIP_RATIO) / (width + height);
  const center = { centerX: (left + right) / 2, centerY: (top + bottom) / 2 };
  return rotateBox({ ...center, width: width + padding, height: height + padding, angle: 0 }, angle);
}
