import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useHeight } from '../../hooks/useHeight.js';
import { styles as layout } from '../../styles/layout.styles.js';
import ActionBar from '../common/ActionBar.js';
import MapControls from '../map/MapControls.js';
import RouteSheet from './RouteSheet.js';

/**
 * The frame of Route Preview and Active Navigation, from the top: `header`, the map,
 * a `RouteSheet` that takes the other props, and `actions` under the thumb.
 */
export default function RouteLayout({ header, actions, mapButton, testID, ...sheet }) {
  const [headerHeight, measureHeader] = useHeight(140);
  const [peekHeight, setPeekHeight] = useState(150);
  const [barHeight, measureBar] = useHeight(72);
  return (
    <View style={layout.overlay} testID={testID}>
      <View onLayout={measureHeader}>{header}</View>
      <MapControls top={headerHeight} bottom={peekHeight + barHeight} button={mapButton} />
      <RouteSheet {...sheet} onPeekHeight={setPeekHeight} />
      <ActionBar onLayout={measureBar}>{actions}</ActionBar>
    </View>
  );
}

RouteLayout.propTypes = {
  header: PropTypes.node.isRequired,
  actions: PropTypes.node.isRequired,
  mapButton: PropTypes.node,
  testID: PropTypes.string.isRequired,
};
