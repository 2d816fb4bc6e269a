import PropTypes from 'prop-types';
import { styles } from '../../styles/Badge.styles.js';
import { PlainView } from './plain';

/** The round, tinted ground of a row's or a message's icon. */
export default function Badge({ size = 34, children }) {
  return <PlainView style={[styles.badge, { width: size, height: size }]}>{children}</PlainView>;
}

Badge.propTypes = { size: PropTypes.number, children: PropTypes.node.isRequired };
