import { createRow, type TextRow, type TextSpan } from '../text';

/** Two spans share a row up to this vertical offset, as a fraction of their mean height. */
const MAX_ROW_OFFSET = 0.55;
/** Added to a link's cost per line height of horizontal gap, so that the nearer span is linked first. */
const GAP_COST = 0.03;
const MAX_SKEW_RADIANS = 0.3;

interface Link {
  left: TextSpan;
  right: TextSpan;
  cost: number;
}

/** Perspective and curled paper skew each part of a page differently, so nearby long spans give the local slope. */
function estimateSlope(span: TextSpan, spans: TextSpan[]): number {
  let [slopeSum, weightSum] = [0, Number.EPSILON];
  for (const other of spans) {
    if (Math.abs(Math.sin(other.angle)) > MAX_SKEW_RADIANS) continue;
    const weight = other.width ** 2 / (1 + ((other.centerY - span.centerY) / (2 * span.height)) ** 2);
    slopeSum += weight * Math.tan(other.angle);
    weightSum += weight;
  }
  return slopeSum / weightSum;
}

function listLinks(left: TextSpan, spans: TextSpan[]): Link[] {
  const slope = estimateSlope(left, spans);
  return spans.flatMap((right) => {
    const height = (left.height + right.height) / 2;
    const distance = right.centerX - left.centerX;
    const gap = (distance - (left.width + right.width) / 2) / height;
    const offset = Math.abs(right.centerY - left.centerY - distance * slope) / height;
    return distance > 0 && gap > -1 && offset < MAX_ROW_OFFSET ? [{ left, right, cost: offset + gap * GAP_COST }] : [];
  });
}

/** Groups the spans of an upright page into rows, top to bottom. */
export function groupRows(spans: TextSpan[]): TextRow[] {
  const nextSpans = new Map<TextSpan, TextSpan>();
  const firstSpans = new Set(spans);
  for (const { left, right } of spans.flatMap((span) => listLinks(span, spans)).sort((a, b) => a.cost - b.cost)) {
    if (nextSpans.has(left) || !firstSpans.has(right)) continue;
    nextSpans.set(left, right);
    firstSpans.delete(right);
  }

  const pageCenterX = spans.reduce((sum, span) => sum + span.centerX, 0) / spans.length;
  return [...firstSpans]
    .map((first) => {
      const rowSpans: TextSpan[] = [];
      for (let span: TextSpan | undefined = first; span !== undefined; span = nextSpans.get(span)) rowSpans.push(span);
      return { rowSpans, y: first.centerY + (pageCenterX - first.centerX) * estimateSlope(first, spans) };
    })
    .sort((a, b) => a.y - b.y)
    .map(({ rowSpans }) => createRow(rowSpans));
}
