import PropTypes from 'prop-types';

const { bool, number, shape, string } = PropTypes;

export const placeShape = shape({
  id: string.isRequired,
  code: string,
  nameAr: string.isRequired,
  nameEn: string,
  category: string.isRequired,
  buildingId: string,
  level: number,
  type: string,
  audience: string,
});

export const stepShape = shape({
  index: number.isRequired,
  kind: string.isRequired,
  nodeId: string.isRequired,
  turn: string,
  keep: string,
  around: bool,
  vertical: string,
  slope: string,
  ramp: bool,
  exit: bool,
  bridge: bool,
});
