import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePlaceText } from '../../hooks/usePlaceText.js';
import { holdsPlace } from '../../services/saved/lists.js';
import { chooseStartPlace, previewRoute } from '../../store/journeyStore.js';
import { clearSelection } from '../../store/mapViewStore.js';
import { toggleFavourite, useSaved } from '../../store/savedStore.js';
import { styles } from '../../styles/PlaceDetailSheet.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import { space } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import Sheet, { HANDLE_HEIGHT } from '../common/Sheet.js';
import Tag from '../common/Tag.js';
import { placeShape } from '../shapes.js';
import PlaceIcon from './PlaceIcon.js';

export function PlaceDetailSheet({ place, onHeight }) {
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const { name, otherName, code, category, where } = usePlaceText(place);
  const isFavourite = useSaved((saved) => holdsPlace(saved.favourites, place.id));
  useAnnouncement(name);

  const setAsStart = () => {
    chooseStartPlace(place.id);
    clearSelection();
  };

  return (
    <Sheet enablePanDownToClose topInset={top} onClose={clearSelection}>
      <BottomSheetScrollView>
        <View
          testID="place-detail"
          style={[styles.content, { paddingBottom: bottom + space.md }]}
          onLayout={(event) =>
            onHeight(Math.round(event.nativeEvent.layout.height) + HANDLE_HEIGHT)
          }
        >
          <View style={styles.heading}>
            <View style={layout.fill}>
              <AppText variant="title" color="onPrimary" role="heading">
                {name}
              </AppText>
            </View>
            <IconButton
              testID="favourite-toggle"
              look="onPrimary"
              icon={isFavourite ? 'favourite' : 'notFavourite'}
              label={t(isFavourite ? 'place.removeFavourite' : 'place.addFavourite')}
              onPress={() => toggleFavourite(place.id)}
            />
            <IconButton
              testID="place-close"
              look="onPrimary"
              icon="close"
              label={t('common.close')}
              onPress={clearSelection}
            />
          </View>
          {!!otherName && (
            <AppText color="onPrimaryMuted" style={styles.otherName}>
              {otherName}
            </AppText>
          )}
          <View style={styles.card}>
            <View style={layout.row}>
              <PlaceIcon place={place} size={48} />
              <View style={styles.facts}>
                {!!where && <AppText color="textSoft">{where}</AppText>}
                <View style={layout.wrappingRow}>
                  {!!code && <Tag text={code} />}
                  <Tag text={category} />
                </View>
              </View>
            </View>
            <View style={layout.wrappingRow}>
              <Button
                testID="directions"
                icon="directions"
                title={t('place.directions')}
                style={layout.grow}
                onPress={() => previewRoute(place.id)}
              />
              <Button
                testID="set-as-start"
                look="outline"
                title={t('place.setStart')}
                style={layout.grow}
                onPress={setAsStart}
              />
            </View>
          </View>
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

PlaceDetailSheet.propTypes = { place: placeShape.isRequired, onHeight: PropTypes.func.isRequired };
