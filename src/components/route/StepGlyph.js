import PropTypes from 'prop-types';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/colors.js';
import { stepShape } from '../shapes.js';

// Strokes on a 24-point square. They never mirror: left stays left in Arabic.
const GLYPHS = {
  straight: 'M12 21V4M6.5 9.5 12 4l5.5 5.5',
  turnLeft: 'M18 21v-8a4 4 0 0 0-4-4H5M10 4 5 9l5 5',
  turnRight: 'M6 21v-8a4 4 0 0 1 4-4h9M14 4l5 5-5 5',
  slightLeft: 'M16 21v-7L7 5M7 12V5h7',
  slightRight: 'M8 21v-7l9-9M17 12V5h-7',
  sharpLeft: 'M18 21V5L6 17M6 10v7h7',
  sharpRight: 'M6 21V5l12 12M18 10v7h-7',
  around: 'M17 21V9a5 5 0 0 0-10 0v9M3 14l4 4 4-4',
  enter: 'M12 4h8v16h-8M3 12h11M10 8l4 4-4 4',
  exit: 'M12 4H4v16h8M10 12h11M17 8l4 4-4 4',
  stairsUp: 'M3 21h5v-4h4v-4h4V9h5M4 11l7-7M6 4h5v5',
  stairsDown: 'M3 9h5v4h4v4h4v4h5M13 4l7 7M20 6v5h-5',
  elevator: 'M5 3h14v18H5zM9 10l3-3 3 3M9 14l3 3 3-3',
  ramp: 'M3 20h18v-9zM5 12l9-5M10 5l4 2-1 4',
  bridge: 'M2 9h20M4 19V9M20 19V9M4 19a8 7 0 0 1 16 0',
  arrive: 'M12 22s7-7 7-12a7 7 0 0 0-14 0c0 5 7 12 7 12zM12 8a2 2 0 1 0 0 4 2 2 0 0 0 0-4z',
};

function glyphOf(step) {
  const { kind, turn, around, keep, vertical, slope, ramp, exit, bridge, through, nextTurn } = step;
  if (through && nextTurn) return glyphOf(nextTurn);
  if (around) return 'around';
  if (keep === 'left') return 'slightLeft';
  if (keep === 'right') return 'slightRight';
  if (kind === 'turnLeft' || kind === 'turnRight') return kind.replace('turn', turn ?? 'turn');
  if (kind === 'takeStairs') return (vertical ?? slope) === 'down' ? 'stairsDown' : 'stairsUp';
  if (kind === 'takeElevator') return 'elevator';
  if (kind === 'arrive') return 'arrive';
  if (bridge) return 'bridge';
  if (kind === 'enterBuilding') return 'enter';
  if (exit) return 'exit';
  return ramp ? 'ramp' : 'straight';
}

export default function StepGlyph({ step, size = 20, color = 'primaryDark' }) {
  const glyph = glyphOf(step);
  return (
    <Svg aria-hidden testID={`glyph-${glyph}`} width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={GLYPHS[glyph]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

StepGlyph.propTypes = {
  step: stepShape.isRequired,
  size: PropTypes.number,
  color: PropTypes.oneOf(Object.keys(colors)),
};
