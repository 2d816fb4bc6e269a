import PropTypes from 'prop-types';
import { styles } from '../../styles/Button.styles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const INK = {
  filled: 'onPrimary',
  outline: 'primary',
  danger: 'error',
  plain: 'primary',
  tinted: 'primary',
  onPrimary: 'onPrimary',
};
const SMALL = ['plain', 'tinted', 'onPrimary'];

export default function Button({ title, look = 'filled', icon, endIcon, style, ...props }) {
  return (
    <Touchable style={[styles.button, styles[look], style]} {...props}>
      {icon && <Icon name={icon} size={20} color={INK[look]} />}
      <AppText variant={SMALL.includes(look) ? 'label' : 'strong'} color={INK[look]} centred>
        {title}
      </AppText>
      {endIcon && <Icon name={endIcon} size={20} color={INK[look]} />}
    </Touchable>
  );
}

Button.propTypes = {
  title: PropTypes.string.isRequired,
  look: PropTypes.oneOf(Object.keys(INK)),
  icon: PropTypes.string,
  endIcon: PropTypes.string,
  style: PropTypes.any,
};
