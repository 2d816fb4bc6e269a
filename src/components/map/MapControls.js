import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { overview } from '../../data/campus.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isolate } from '../../i18n/bidi.js';
import { setCovered, useMapView } from '../../store/mapViewStore.js';
import { styles } from '../../styles/MapControls.styles.js';
import AppText from '../common/AppText.js';
import Notice from '../common/Notice.js';
import FloorSwitcher from './FloorSwitcher.js';

const LEAST_ROOM = 110;

/**
 * What floats on the part of the map that a screen leaves free, between `top` and `bottom`:
 * the floor switcher, the map's credit, and the screen's own `rail` and `button`.
 */
export default function MapControls({ top, bottom, rail, button }) {
  const { language, t } = useLocale();
  const { height } = useWindowDimensions();
  const floor = useMapView((view) => view.floor);
  const failed = useMapView((view) => view.failed);
  useEffect(() => setCovered(top, bottom), [top, bottom]);
  const credits = [
    overview.demo && t('map.demo'),
    overview.attribution && isolate(overview.attribution, language),
  ].filter(Boolean);

  if (height - top - bottom < LEAST_ROOM) return null;
  return (
    <View style={[styles.area, { top, bottom }]}>
      {failed && <Notice testID="map-failed" text={t('map.failed')} />}
      <View style={styles.sides}>
        <View style={styles.side}>{rail}</View>
        <View style={styles.middle}>
          {credits.length > 0 && (
            <AppText
              testID="map-credit"
              variant="caption"
              color="textSoft"
              centred
              style={styles.credit}
            >
              {credits.join(t('separator'))}
            </AppText>
          )}
        </View>
        <View style={styles.side}>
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
