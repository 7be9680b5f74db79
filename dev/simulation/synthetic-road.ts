import type { Position } from '@tratta/core';
import { calculateDistanceM, interpolatePosition, translatePosition, type Pose } from './geodesy';

const CONNECTOR_STEP_M = 50;
const RAMP_STEP_M = 20;
const RAMP_LENGTH_M = 2500;
/** The deceleration or acceleration lane, which is almost parallel to the motorway. */
const RAMP_TAPER_LENGTH_M = 200;
const RAMP_TAPER_ANGLE_DEG = 3;
const RAMP_CURVE_LENGTH_M = 400;
const RAMP_CURVE_ANGLE_DEG = 90;

/** De Casteljau's algorithm. */
function evaluateBezierCurve(controlPoints: Position[], fraction: number): Position {
  if (controlPoints.length === 1) return controlPoints[0]!;
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePosition(controlPoints[index]!, point, fraction));
  return evaluateBezierCurve(reducedPoints, fraction);
}

/** Returns the interior vertices of a curve that is tangent to both `from` and `to`. */
export function createConnector(from: Pose, to: Pose): Position[] {
  const gapM = calculateDistanceM(from, to);
  const controlPoints = [
    from,
    translatePosition(from, from.headingDeg, gapM / 3),
    translatePosition(to, to.headingDeg, -gapM / 3),
    to,
  ];
  const vertexCount = Math.floor(gapM / CONNECTOR_STEP_M);
  return Array.from({ length: vertexCount }, (_, index) =>
    evaluateBezierCurve(controlPoints, (index + 1) / (vertexCount + 1)),
  );
}

/** `turnSign` is 1 for a right turn and -1 for a left turn. */
function createRamp(junction: Position, headingDeg: number, turnSign: 1 | -1): Position[] {
  const positions: Position[] = [];
  let position = junction;
  for (let distanceM = 0; distanceM < RAMP_LENGTH_M; distanceM += RAMP_STEP_M) {
    const curveM = Math.min(Math.max(distanceM - RAMP_TAPER_LENGTH_M, 0), RAMP_CURVE_LENGTH_M);
    const turnDeg = RAMP_TAPER_ANGLE_DEG + (RAMP_CURVE_ANGLE_DEG * curveM) / RAMP_CURVE_LENGTH_M;
    position = translatePosition(position, headingDeg + turnSign * turnDeg, RAMP_STEP_M);
    positions.push(position);
  }
  return positions;
}

/** Returns a road that leaves `junction` to the right. */
export function createExitRamp(junction: Pose): Position[] {
  return createRamp(junction, junction.headingDeg, 1);
}

/** Returns a road that merges into `junction` from the right. */
export function createEntryRamp(junction: Pose): Position[] {
  return createRamp(junction, junction.headingDeg + 180, -1).reverse();
}
