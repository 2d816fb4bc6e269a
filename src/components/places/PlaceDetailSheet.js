import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useHeight } from '../../hooks/useHeight.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePlaceText } from '../../hooks/usePlaceText.js';
import { holdsPlace } from '../../services/saved/lists.js';
import { chooseStartPlace, previewRoute } from '../../store/journeyStore.js';
import { clearSelection } from '../../store/mapViewStore.js';
import { toggleFavourite, useSaved } from '../../store/savedStore.js';
import { OVERLAP, styles } from '../../styles/PlaceDetailSheet.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import { space } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import Sheet, { HANDLE_HEIGHT } from '../common/Sheet.js';
import Tag from '../common/Tag.js';
import { placeShape } from '../shapes.js';
import PlaceIcon from './PlaceIcon.js';
import ShareButton from './ShareButton.js';

// A longer name is set smaller, or on a small phone it would take half of the sheet.
const LONGEST_TITLE = 24;

/** A place's names and facts, which scroll past `maxHeight`, and its buttons, which stay in sight. */
export function PlaceDetailSheet({ place, maxHeight, onHeight }) {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const { name, otherName, code, category, where } = usePlaceText(place);
  const isFavourite = useSaved((saved) => holdsPlace(saved.favourites, place.id));
  const [factsHeight, measureFacts] = useHeight(180);
  const [buttonsHeight, measureButtons] = useHeight(84);
  const height = Math.min(maxHeight, HANDLE_HEIGHT + factsHeight + buttonsHeight - OVERLAP);
  useEffect(() => onHeight(height), [height, onHeight]);
  useAnnouncement(name);

  const setAsStart = () => {
    chooseStartPlace(place.id);
    clearSelection();
  };

  return (
    <Sheet
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={[height]}
      onClose={clearSelection}
    >
      <BottomSheetScrollView>
        <View testID="place-detail" style={styles.content} onLayout={measureFacts}>
          <View style={styles.heading}>
            <View style={layout.grow}>
              <AppText
                variant={name.length > LONGEST_TITLE ? 'strong' : 'title'}
                color="onPrimary"
                role="heading"
              >
                {name}
              </AppText>
            </View>
            <View style={styles.tools}>
              <ShareButton place={place} />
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
          </View>
        </View>
      </BottomSheetScrollView>
      <View style={[styles.foot, { paddingBottom: bottom + space.md }]} onLayout={measureButtons}>
        <View style={[layout.wrappingRow, styles.buttons]}>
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
    </Sheet>
  );
}

PlaceDetailSheet.propTypes = {
  place: placeShape.isRequired,
  maxHeight: PropTypes.number.isRequired,
  onHeight: PropTypes.func.isRequired,
};
