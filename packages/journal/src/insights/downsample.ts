/** More than a finger can select on a chart as wide as a phone. */
const DEFAULT_MAX_POINT_COUNT = 240;

interface ValuedPoint {
  value: number;
}

/** Returns the minimum and the maximum of bucket, in their original order. */
function selectExtremes<Point extends ValuedPoint>(bucket: readonly Point[]): Point[] {
  const minPoint = bucket.reduce((min, point) => (point.value < min.value ? point : min));
  const maxPoint = bucket.reduce((max, point) => (point.value > max.value ? point : max));
  return bucket.filter((point) => point === minPoint || point === maxPoint);
}

/**
 * Returns at most maxPointCount (>= 4) of points, in order: the first, the last, and the minimum
 * and maximum of each equal bucket between them. The global extremes are therefore always kept.
 */
export function downsamplePoints<Point extends ValuedPoint>(
  points: readonly Point[],
  maxPointCount = DEFAULT_MAX_POINT_COUNT,
): readonly Point[] {
  if (points.length <= maxPointCount) return points;

  const innerPoints = points.slice(1, -1);
  const bucketSize = Math.ceil(innerPoints.length / Math.floor((maxPointCount - 2) / 2));
  const extremes: Point[] = [];
  for (let index = 0; index < innerPoints.length; index += bucketSize) {
    extremes.push(...selectExtremes(innerPoints.slice(index, index + bucketSize)));
  }
  return [...points.slice(0, 1), ...extremes, ...points.slice(-1)];
}
