import { calculatePlaneScale, type Section } from '@tratta/core';
import { getBounds } from 'geolib';
import type { Size } from '@/hooks/use-measured-size';

const SCALE_BAR_STEPS_KM = [50, 20, 10, 5, 2, 1, 0.5, 0.2];
const MIN_SCALE_BAR_KM = 0.1;
const MAX_SCALE_BAR_WIDTH = 80;

/** Room for the name labels above and below the route, and for the scale bar. */
const PADDING = { horizontal: 48, top: 50, bottom: 72 };

export interface Point {
  x: number;
  y: number;
}

export interface RouteProjection {
  start: Point;
  end: Point;
  /** Returns the `points` attribute of an SVG polyline. */
  projectPath: (path: Section['path']) => string;
  scaleBar: { distanceM: number; width: number };
}

/** Fits `section` into `size` with north up. Returns `null` when its path has no extent to draw. */
export function createRouteProjection(section: Section, size: Size): RouteProjection | null {
  const { minLat, maxLat, minLng, maxLng } = getBounds(
    section.path.map(([lat, lon]) => ({ lat, lon })),
  );
  const centerLat = (minLat + maxLat) / 2;
  const centerLon = (minLng + maxLng) / 2;
  const { mPerDegreeLat, mPerDegreeLon } = calculatePlaneScale(centerLat);

  const innerHeight = size.height - PADDING.top - PADDING.bottom;
  const pointsPerMetre = Math.min(
    (size.width - 2 * PADDING.horizontal) / ((maxLng - minLng) * mPerDegreeLon),
    innerHeight / ((maxLat - minLat) * mPerDegreeLat),
  );
  if (!Number.isFinite(pointsPerMetre)) return null;

  const scaleBarKm =
    SCALE_BAR_STEPS_KM.find((km) => km * 1000 * pointsPerMetre <= MAX_SCALE_BAR_WIDTH) ??
    MIN_SCALE_BAR_KM;
  const projectVertex = ([lat, lon]: [number, number]): Point => ({
    x: size.width / 2 + (lon - centerLon) * mPerDegreeLon * pointsPerMetre,
    y: PADDING.top + innerHeight / 2 - (lat - centerLat) * mPerDegreeLat * pointsPerMetre,
  });

  return {
    start: projectVertex([section.startLat, section.startLon]),
    end: projectVertex([section.endLat, section.endLon]),
    projectPath: (path) =>
      path
        .map(projectVertex)
        .map(({ x, y }) => `${x},${y}`)
        .join(' '),
    scaleBar: { distanceM: scaleBarKm * 1000, width: scaleBarKm * 1000 * pointsPerMetre },
  };
}
