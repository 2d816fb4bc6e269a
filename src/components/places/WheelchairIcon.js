import PropTypes from 'prop-types';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme/colors.js';

const SEATED = 'M10 8v6.5h6l2.4 5 2.3-.9M10 10.8h5';
const WHEEL = 'M7 11.6a5.2 5.2 0 1 0 7.6 6.2';

/** The sign of access, which the icon font lacks. */
export default function WheelchairIcon({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" testID="wheelchair-icon">
      <Circle cx={10} cy={3.8} r={2.2} fill={colors.primary} />
      <Path
        d={SEATED + WHEEL}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

WheelchairIcon.propTypes = { size: PropTypes.number.isRequired };
