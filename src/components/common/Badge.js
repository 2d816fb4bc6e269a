import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/Badge.styles.js';

/** The round, tinted ground of a row's or a message's icon. */
export default function Badge({ size = 34, children }) {
  return <View style={[styles.badge, { width: size, height: size }]}>{children}</View>;
}

Badge.propTypes = { size: PropTypes.number, children: PropTypes.node.isRequired };
