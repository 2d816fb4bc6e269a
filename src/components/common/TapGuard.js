import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import {
  DOUBLE_TAP_RADIUS,
  lowerShield,
  noteTouch,
  shieldTimeLeft,
  useTaps,
} from '../../store/tapStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import DirectionRoot from './DirectionRoot.js';

function watchTouch(event) {
  noteTouch(event);
  return false;
}

// A browser would take the focus from a text field that the first tap has just opened.
const keepFocus = (event) => event.preventDefault();

function Shield() {
  const shield = useTaps((taps) => taps.shield);
  // A tap is lost if what it came down on has gone by the time that it lifts.
  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (!shield || isHeld) return undefined;
    const timer = setTimeout(lowerShield, shieldTimeLeft(shield, Date.now()));
    return () => clearTimeout(timer);
  }, [shield, isHeld]);

  if (!shield) return null;
  const size = 2 * DOUBLE_TAP_RADIUS;
  const place = { start: shield.x - DOUBLE_TAP_RADIUS, top: shield.y - DOUBLE_TAP_RADIUS };
  return (
    <DirectionRoot forced="ltr" aria-hidden style={[layout.overlay, layout.clipped]}>
      <Pressable
        testID="tap-shield"
        tabIndex={-1}
        style={{ position: 'absolute', width: size, height: size, ...place }}
        onMouseDown={keepFocus}
        delayPressIn={0}
        onPressIn={() => setHeld(true)}
        onPressOut={() => setHeld(false)}
        onPress={shield.repeat}
      />
    </DirectionRoot>
  );
}

/** Fills a window, and covers the spot of each tap for as long as a double tap may take. */
export default function TapGuard({ children }) {
  return (
    <View style={layout.fill} onStartShouldSetResponderCapture={watchTouch}>
      {children}
      <Shield />
    </View>
  );
}

TapGuard.propTypes = { children: PropTypes.node.isRequired };
