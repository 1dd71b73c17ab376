import Svg, { Circle, G, Path } from 'react-native-svg';

import { FIXED_COLORS } from '../../constants/theme';

interface SilhouettesIllustrationProps {
  width: number;
}

/** A faint car and house for the gradient headers. */
export function SilhouettesIllustration({ width }: SilhouettesIllustrationProps) {
  return (
    <Svg aria-hidden width={width} height={(width * 58) / 130} viewBox="0 0 130 58">
      <G fill={FIXED_COLORS.white} fillOpacity={0.14}>
        <Path d="M0 46q0-6 6-7l7-2 8-9q2-2 5-2h16q3 0 5 2l8 9 6 2q5 1 5 6v5q0 2-2 2h-4a9 9 0 0 0-18 0H25a9 9 0 0 0-18 0H2q-2 0-2-2z" />
        <Circle cx={16} cy={52} r={6} />
        <Circle cx={51} cy={52} r={6} />
        <Path fillRule="evenodd" d="M72 22 101 0l29 22v36h-22V39H94v19H72zM96 18v10h10V18z" />
      </G>
    </Svg>
  );
}
