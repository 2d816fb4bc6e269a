import PropTypes from 'prop-types';
import { ICONS } from '../../theme/icons.js';
import Badge from '../common/Badge.js';
import Icon from '../common/Icon.js';
import { placeShape } from '../shapes.js';
import WheelchairIcon from './WheelchairIcon.js';

function iconOf({ category, type, audience }) {
  if (type === 'toilets' && audience) return audience;
  return category === 'facility' && type in ICONS ? type : category;
}

export default function PlaceIcon({ place, size = 40 }) {
  return (
    <Badge size={size}>
      {place.type === 'toilets' && place.wheelchair ? (
        <WheelchairIcon size={size * 0.55} />
      ) : (
        <Icon name={iconOf(place)} size={size / 2} />
      )}
    </Badge>
  );
}

PlaceIcon.propTypes = { place: placeShape.isRequired, size: PropTypes.number };
