import { decodePath } from '@roadtally/domain/routes/geometry';
import { projectPath } from '@roadtally/domain/routes/viewport';
import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { RouteMapProps } from '@/device/route-map';
import { useColors } from '@/theme/use-theme';

const VIEW_BOX = { width: 340, height: 220 };

/** The route's shape, for builds without a map key. A ring marks the start and a dot the end. */
export function RouteOutline({ polyline }: RouteMapProps): ReactNode {
  const colors = useColors();
  const pixels = projectPath(decodePath(polyline), VIEW_BOX.width, VIEW_BOX.height);
  const start = pixels[0];
  const end = pixels.at(-1);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      {pixels.length > 1 && (
        <Polyline
          points={pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {start && (
        <Circle cx={start.x} cy={start.y} r={5} fill={colors.card} stroke={colors.positiveFill} strokeWidth={3} />
      )}
      {end && <Circle cx={end.x} cy={end.y} r={7} fill={colors.text} stroke={colors.card} strokeWidth={3} />}
    </Svg>
  );
}
