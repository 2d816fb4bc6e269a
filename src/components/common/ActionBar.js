import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../../styles/ActionBar.styles.js';
import { space } from '../../theme/metrics.js';

/** The bottom of a screen, where its main action sits under the thumb. */
export default function ActionBar({ children, onLayout }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.md }]} onLayout={onLayout}>
      {children}
    </View>
  );
}

ActionBar.propTypes = { children: PropTypes.node.isRequired, onLayout: PropTypes.func };
