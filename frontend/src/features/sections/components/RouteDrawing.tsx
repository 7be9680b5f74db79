import type { Section } from '@tratta/core';
import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, Pattern, Polyline, Rect } from 'react-native-svg';
import type { Size } from '@/hooks/use-measured-size';
import { usePalette } from '@/theme/theme.context';
import { useSections } from '../hooks/use-sections';
import type { RouteProjection } from '../utils/route-projection';

const GRID_STEP = 22;

interface RouteDrawingProps {
  section: Section;
  projection: RouteProjection;
  size: Size;
}

/** The section's path and gantries, over the other sections of its carriageway. */
export function RouteDrawing({ section, projection, size }: RouteDrawingProps): ReactElement {
  const palette = usePalette();
  const carriagewaySections = useSections().filter(
    ({ id, road, direction }) =>
      id !== section.id && road === section.road && direction === section.direction,
  );
  const { start, end, projectPath } = projection;
  const points = projectPath(section.path);

  return (
    <Svg {...size}>
      <Defs>
        <Pattern id="grid" width={GRID_STEP} height={GRID_STEP} patternUnits="userSpaceOnUse">
          <Circle
            cx={GRID_STEP / 2}
            cy={GRID_STEP / 2}
            r={1}
            fill={palette.secondaryText}
            fillOpacity={0.22}
          />
        </Pattern>
      </Defs>
      <Rect {...size} fill="url(#grid)" />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {carriagewaySections.map(({ id, path }) => (
          <Polyline
            key={id}
            points={projectPath(path)}
            stroke={palette.secondaryText}
            strokeOpacity={0.25}
            strokeWidth={5}
            strokeLinecap="butt"
          />
        ))}
        <Polyline points={points} stroke={palette.accent} strokeOpacity={0.16} strokeWidth={14} />
        <Polyline points={points} stroke={palette.accent} strokeWidth={5} />
      </G>
      <G stroke={palette.accent} strokeWidth={4}>
        <Circle cx={start.x} cy={start.y} r={8} fill={palette.card} />
        <Circle cx={end.x} cy={end.y} r={8} fill={palette.text} />
      </G>
    </Svg>
  );
}
