import PropTypes from 'prop-types';
import AppText from './AppText.js';

export default function SectionTitle({ title, style }) {
  return (
    <AppText variant="label" color="primary" role="heading" style={style}>
      {title}
    </AppText>
  );
}

SectionTitle.propTypes = { title: PropTypes.string.isRequired, style: PropTypes.any };
