import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale.js';
import { floorText } from '../../hooks/usePlaceText.js';
import { showWholeCampus, useMapView } from '../../store/mapViewStore.js';
import { styles } from '../../styles/HomeTopBar.styles.js';
import { space } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import Touchable from '../common/Touchable.js';

/** The search bar, the menu button, and the name of the floor that is open. */
export default function HomeTopBar({ onLayout }) {
  const { language, t } = useLocale();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const floor = useMapView((view) => (view.selectedPlaceId ? null : view.floor));

  return (
    <View style={[styles.bar, { paddingTop: top + space.md }]} onLayout={onLayout}>
      <View style={styles.line}>
        <Touchable
          testID="search-bar"
          style={styles.search}
          onPress={() => navigation.navigate('Search')}
        >
          <Icon name="search" />
          <AppText color="textMuted">{t('map.search')}</AppText>
        </Touchable>
        <IconButton
          testID="menu-button"
          look="square"
          icon="menu"
          label={t('map.menu')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {floor && (
        <View style={styles.floor} testID="open-floor">
          <AppText variant="label" style={styles.floorName}>
            {floorText(floor, { language, t })}
          </AppText>
          <IconButton
            testID="whole-campus"
            icon="close"
            label={t('map.wholeCampus')}
            onPress={showWholeCampus}
          />
        </View>
      )}
    </View>
  );
}

HomeTopBar.propTypes = { onLayout: PropTypes.func.isRequired };
