import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useHeight } from '../../hooks/useHeight.js';
import { useLocale } from '../../hooks/useLocale.js';
import { floorName, floorNumber } from '../../i18n/names.js';
import { buildingById } from '../../store/campusStore.js';
import { useJourney } from '../../store/journeyStore.js';
import { showFloor } from '../../store/mapViewStore.js';
import { lookAway } from '../../store/routeView.js';
import { styles } from '../../styles/FloorSwitcher.styles.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

/** The focused building's floors, lowest first and drawn from the bottom up, as in a lift. */
export default function FloorSwitcher({ floor: { buildingId, level: shownLevel } }) {
  const { language, t } = useLocale();
  const steps = useJourney((journey) => journey.route?.steps);
  const building = buildingById.get(buildingId);
  const levels = [...building.floors].sort((a, b) => a - b);
  const scroller = useRef(null);
  const [windowHeight, measureWindow] = useHeight();
  const [listHeight, measureList] = useHeight();
  const shownMiddle = listHeight * (1 - (levels.indexOf(shownLevel) + 0.5) / levels.length);

  // A small screen has room for only a few floors.
  useEffect(() => {
    scroller.current.scrollTo({
      y: Math.max(0, Math.min(listHeight - windowHeight, shownMiddle - windowHeight / 2)),
      animated: false,
    });
  }, [shownMiddle, listHeight, windowHeight]);

  const choose = (level) => {
    showFloor({ buildingId, level });
    lookAway();
  };

  return (
    <ScrollView ref={scroller} style={styles.switcher} onLayout={measureWindow}>
      <View
        onLayout={measureList}
        role="radiogroup"
        aria-label={t('map.floors')}
        style={styles.floors}
        testID="floor-switcher"
      >
        {levels.map((level) => {
          const isShown = level === shownLevel;
          const isOnRoute = steps?.some(
            (step) => step.buildingId === buildingId && step.level === level,
          );
          const floor = floorName(level, language, building);
          return (
            <Touchable
              key={level}
              testID={`floor-${level}`}
              role="radio"
              aria-checked={isShown}
              aria-label={isOnRoute ? t('map.floorOnRoute', { floor }) : floor}
              style={[styles.floor, isShown && styles.shownFloor]}
              onPress={() => choose(level)}
            >
              <AppText variant="strong" color={isShown ? 'onPrimary' : 'textSoft'} centred>
                {floorNumber(level, language, building)}
              </AppText>
              {isOnRoute && <View style={[styles.dot, isShown && styles.shownDot]} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

FloorSwitcher.propTypes = {
  floor: PropTypes.shape({ buildingId: PropTypes.string, level: PropTypes.number }).isRequired,
};
