import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { overview } from '../../data/campus.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isolate } from '../../i18n/bidi.js';
import { setCovered, useMapView } from '../../store/mapViewStore.js';
import { PADDING, styles } from '../../styles/MapControls.styles.js';
import AppText from '../common/AppText.js';
import Notice from '../common/Notice.js';
import CompassButton from './CompassButton.js';
import FloorSwitcher from './FloorSwitcher.js';

const LEAST_ROOM = 110;

/** How far a stack of controls reaches from its corner, and the `onLayout` that measures it. */
function useReach(sidePadding) {
  const [reach, setReach] = useState({ width: 0, height: 0 });
  const measure = ({ nativeEvent: { layout } }) => {
    const width = Math.round(layout.width) + sidePadding;
    const height = layout.height > 0 ? Math.round(layout.height) + PADDING : 0;
    if (width !== reach.width || height !== reach.height) setReach({ width, height });
  };
  return [reach, measure];
}

/**
 * What floats on the part of the map that a screen leaves free, between `top` and `bottom`: the
 * compass, the floor switcher, the map's credit, and the screen's own `rail` and `button`.
 * It tells the map what all of these cover.
 */
export default function MapControls({ top, bottom, rail, button }) {
  const { language, direction, t } = useLocale();
  const { height } = useWindowDimensions();
  const floor = useMapView((view) => view.floor);
  const failed = useMapView((view) => view.failed);
  const hasWay = useMapView((view) => view.wayDeg !== null);
  const logoHeight = useMapView((view) => view.logoHeight);
  const [start, measureStart] = useReach(PADDING);
  const [middle, measureMiddle] = useReach(0);
  const [end, measureEnd] = useReach(PADDING);
  useEffect(() => {
    const [left, right] = direction === 'rtl' ? [end, start] : [start, end];
    // eslint-disable-next-line no-restricted-syntax -- the map never mirrors
    setCovered({ top, bottom, logoHeight, left, middle, right });
  }, [top, bottom, logoHeight, start, middle, end, direction]);
  const credits = [
    overview.demo && t('map.demo'),
    overview.attribution && isolate(overview.attribution, language),
  ].filter(Boolean);

  if (height - top - bottom < LEAST_ROOM) return null;
  return (
    <View testID="map-controls" style={[styles.area, { top, bottom: bottom + logoHeight }]}>
      {failed && <Notice testID="map-failed" text={t('map.failed')} />}
      <View style={styles.sides}>
        <View style={styles.stack} onLayout={measureStart}>
          {hasWay && !failed && <CompassButton />}
          {rail}
        </View>
        <View style={styles.middle}>
          {credits.length > 0 && (
            <View testID="map-credit" style={styles.credit} onLayout={measureMiddle}>
              <AppText variant="caption" color="textSoft" centred>
                {credits.join(t('separator'))}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.stack} onLayout={measureEnd}>
          {floor && !failed && <FloorSwitcher floor={floor} />}
          {button}
        </View>
      </View>
    </View>
  );
}

MapControls.propTypes = {
  top: PropTypes.number.isRequired,
  bottom: PropTypes.number.isRequired,
  rail: PropTypes.node,
  button: PropTypes.node,
};
