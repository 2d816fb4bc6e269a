import PropTypes from 'prop-types';
import { memo } from 'react';
import { styles } from '../../styles/IconButton.styles.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const INK = {
  plain: 'primary',
  onPrimary: 'onPrimary',
  outline: 'primary',
  round: 'primary',
  roundOn: 'onPrimary',
  floating: 'primary',
  square: 'onPrimary',
};

function IconButton({ icon, label, look = 'plain', ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[look]]} {...props}>
      <Icon name={icon} size={24} color={INK[look]} />
    </Touchable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  look: PropTypes.oneOf(Object.keys(INK)),
};

export default memo(IconButton);
