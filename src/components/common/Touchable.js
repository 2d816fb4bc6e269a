import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { shielded } from '../../store/tapStore.js';
import { styles } from '../../styles/Touchable.styles.js';

/** Anything that can be tapped: big enough for a thumb, and dimmed while it is pressed. */
export default function Touchable({ style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={shielded(onPress)}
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

Touchable.propTypes = {
  style: PropTypes.any,
  disabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
