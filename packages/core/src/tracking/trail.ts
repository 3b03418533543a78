import { clamp, maxBy } from 'es-toolkit';
import type { Coordinates } from '../values/geo';

/** A range of points approximated by one line, and the index of the point farthest from it. */
interface Segment {
  from: number;
  to: number;
  farthest: number;
  deviation: number;
}

/**
 * At most `max` of a trail's points (oldest first), always with the first and the newest.
 * Douglas–Peucker, largest deviation first, so corners survive and a night's parking costs little.
 */
export function thinTrail<Point extends Coordinates>(
  points: readonly Point[],
  max: number,
): Point[] {
  if (points.length <= max) return [...points];

  const segments = [measureSegment(points, 0, points.length - 1)];
  while (segments.length + 1 < max) {
    const worst = maxBy(segments, ({ deviation }) => deviation);
    if (!worst?.deviation) break;
    segments.splice(
      segments.indexOf(worst),
      1,
      measureSegment(points, worst.from, worst.farthest),
      measureSegment(points, worst.farthest, worst.to),
    );
  }
  return [0, ...segments.map(({ to }) => to)].flatMap((index) => points[index] ?? []);
}

function measureSegment(points: readonly Coordinates[], from: number, to: number): Segment {
  const segment = { from, to, farthest: from, deviation: 0 };
  const [start, end] = [points[from], points[to]];
  if (!start || !end) return segment;

  const computeDeviation = createDeviationFunction(start, end);
  points.slice(from + 1, to).forEach((point, offset) => {
    const deviation = computeDeviation(point);
    if (deviation <= segment.deviation) return;
    segment.deviation = deviation;
    segment.farthest = from + 1 + offset;
  });
  return segment;
}

/**
 * Returns a function that computes a point's squared distance to the segment from `start` to `end`.
 * It uses a flat projection in degrees of latitude, which is accurate enough to rank points.
 */
function createDeviationFunction(start: Coordinates, end: Coordinates) {
  const lngScale = Math.cos((start.lat * Math.PI) / 180);
  const lineX = (end.lng - start.lng) * lngScale;
  const lineY = end.lat - start.lat;
  const squaredLength = lineX ** 2 + lineY ** 2 || 1;

  return ({ lat, lng }: Coordinates): number => {
    const x = (lng - start.lng) * lngScale;
    const y = lat - start.lat;
    const fraction = clamp((x * lineX + y * lineY) / squaredLength, 0, 1);
    return (x - fraction * lineX) ** 2 + (y - fraction * lineY) ** 2;
  };
}
