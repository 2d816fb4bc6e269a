import PropTypes from 'prop-types';
import { memo } from 'react';
import { ICONS } from '../../theme/icons.js';
import Badge from '../common/Badge.js';
import Icon from '../common/Icon.js';
import { placeShape } from '../shapes.js';
import WheelchairIcon from './WheelchairIcon.js';

function iconOf({ category, type, audience, wheelchair }) {
  if (type === 'toilets' && wheelchair) return 'wheelchair';
  if (type === 'toilets' && audience) return audience;
  return category === 'facility' && type in ICONS ? type : category;
}

function PlaceIcon({ place, size = 40 }) {
  const icon = iconOf(place);
  return (
    <Badge size={size}>
      {icon === 'wheelchair' ? (
        <WheelchairIcon size={size * 0.55} />
      ) : (
        <Icon name={icon} size={size / 2} />
      )}
    </Badge>
  );
}

PlaceIcon.propTypes = { place: placeShape.isRequired, size: PropTypes.number };

export default memo(PlaceIcon, (a, b) => a.size === b.size && iconOf(a.place) === iconOf(b.place));
