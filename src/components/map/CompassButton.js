import Svg, { G, Path } from 'react-native-svg';
import { useLocale } from '../../hooks/useLocale.js';
import { bearingOf, toggleNorthUp, useMapView } from '../../store/mapViewStore.js';
import { styles } from '../../styles/IconButton.styles.js';
import { mapColors } from '../../theme/mapColors.js';
import Touchable from '../common/Touchable.js';

const SIZE = 32;

/** A needle that points north on the map. It turns the map north-up, and back to the walker's way. */
export default function CompassButton() {
  const { t } = useLocale();
  const isNorthUp = useMapView((view) => view.isNorthUp);
  const bearing = useMapView(bearingOf);
  return (
    <Touchable
      testID="compass"
      aria-label={t(isNorthUp ? 'map.faceTheWay' : 'map.northUp')}
      style={[styles.button, styles.floating]}
      onPress={toggleNorthUp}
    >
      <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-16 -16 32 32">
        <G testID="compass-needle" transform={`rotate(${-bearing})`}>
          <Path d="M0 -14 5.5 0H-5.5Z" fill={mapColors.north} />
          <Path d="M0 14 5.5 0H-5.5Z" fill={mapColors.south} />
        </G>
      </Svg>
    </Touchable>
  );
}
