import PropTypes from 'prop-types';
import { useHasUndrawnEnd } from '../../hooks/useHasUndrawnEnd.js';
import { useLocale } from '../../hooks/useLocale.js';
import Notice from '../common/Notice.js';

/** Whether a route may be step-free after all, for want of anything known against it. */
export const isOnlyUnmapped = (route) => route.crossesUnmappedGround && !route.hasStairs;

/** Says what a route takes on trust: open ground with no path, and a room that nobody has drawn. */
export default function MapLimits({ route }) {
  const { t } = useLocale();
  const hasUndrawnEnd = useHasUndrawnEnd();
  const limits = [
    route.crossesUnmappedGround && t('mapLimits.openGround'),
    hasUndrawnEnd && route.stepFree && t('mapLimits.stepFree'),
    hasUndrawnEnd && t('mapLimits.undrawnRoom'),
  ].filter(Boolean);
  return limits.length > 0 && <Notice testID="map-limits" text={limits.join(' ')} />;
}

MapLimits.propTypes = {
  route: PropTypes.shape({
    stepFree: PropTypes.bool.isRequired,
    crossesUnmappedGround: PropTypes.bool,
  }).isRequired,
};
