import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import ScreenHeader from '../components/common/ScreenHeader.js';
import Segments from '../components/common/Segments.js';
import FavouritesTab from '../components/places/FavouritesTab.js';
import RecentsTab from '../components/places/RecentsTab.js';
import WhenCampusLoaded from '../components/places/WhenCampusLoaded.js';
import { useLocale } from '../hooks/useLocale.js';
import { previewRoute } from '../store/journeyStore.js';
import { styles as layout } from '../styles/layout.styles.js';

const TABS = { favourites: FavouritesTab, recents: RecentsTab };

export function SavedScreen({ navigation }) {
  const { t } = useLocale();
  const [tab, setTab] = useState('favourites');
  const Tab = TABS[tab];

  const openRoute = (place) => {
    previewRoute(place.id);
    navigation.popTo('Map');
  };

  return (
    <View style={layout.screen} testID="saved-screen">
      <ScreenHeader title={t('saved.title')} onBack={navigation.goBack} />
      <View style={layout.padded}>
        <Segments
          testID="tab"
          role="tab"
          label={t('saved.title')}
          options={Object.keys(TABS).map((value) => ({ value, title: t(`saved.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <WhenCampusLoaded>
        <Tab onPick={openRoute} />
      </WhenCampusLoaded>
    </View>
  );
}

SavedScreen.propTypes = { navigation: PropTypes.object.isRequired };
