import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { styles } from '../../styles/Touchable.styles.js';

/** Anything that can be tapped: big enough for a thumb, and dimmed while it is pressed. */
export default function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

Touchable.propTypes = { style: PropTypes.any, disabled: PropTypes.bool };
