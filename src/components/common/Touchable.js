import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { shielded } from '../../store/tapStore.js';
import { styles } from '../../styles/Touchable.styles.js';

/** Anything that can be tapped: big enough for a thumb, and dimmed while it is pressed. */
export default function Touchable({ style, disabled, repeats, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={shielded(onPress, repeats)}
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
  /** Whether it is tapped in runs. `onPress` must then be safe to call after it has been replaced. */
  repeats: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
