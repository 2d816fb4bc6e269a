import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { View } from 'react-native';
import { lowerShield, noteTouch, SHIELD_RADIUS, useTaps } from '../../store/tapStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import DirectionRoot from './DirectionRoot.js';

const DOUBLE_TAP_MS = 350;

// A phone aims a touch before a busy app has drawn the shield, so that touch is claimed here.
const claimsTouch = ({ nativeEvent }) => noteTouch(nativeEvent);
// A browser would take the focus from a text field that the first tap has just opened.
const keepFocus = (event) => event.preventDefault();

function Shield() {
  const shield = useTaps((taps) => taps.shield);
  // The time runs from when the tap's result is drawn, however slow the phone.
  useEffect(() => {
    if (!shield) return undefined;
    const timer = setTimeout(lowerShield, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shield]);

  if (!shield) return null;
  const size = 2 * SHIELD_RADIUS;
  const place = { start: shield.x - SHIELD_RADIUS, top: shield.y - SHIELD_RADIUS };
  return (
    <DirectionRoot forced="ltr" aria-hidden style={[layout.overlay, layout.clipped]}>
      <View
        testID="tap-shield"
        collapsable={false}
        style={{ position: 'absolute', width: size, height: size, ...place }}
        onMouseDown={keepFocus}
      />
    </DirectionRoot>
  );
}

/** Fills a window, and covers the spot of each tap for as long as a double tap may take. */
export default function TapGuard({ children }) {
  return (
    <View style={layout.fill} testID="tap-guard" onStartShouldSetResponderCapture={claimsTouch}>
      {children}
      <Shield />
    </View>
  );
}

TapGuard.propTypes = { children: PropTypes.node.isRequired };
