import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { isolate } from '../../i18n/bidi.js';
import { labelOf, nameOf } from '../../i18n/names.js';
import { findAnchor } from '../../services/guidance/signs.js';
import { useCampus } from '../../store/campusStore.js';
import { endJourney, swapEnds, useJourney } from '../../store/journeyStore.js';
import { styles } from '../../styles/RouteEnds.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import ScreenHeader from '../common/ScreenHeader.js';
import Touchable from '../common/Touchable.js';
import HeaderScroll from './HeaderScroll.js';

const SOURCE_ICONS = { gps: 'locate', qr: 'qr', manual: 'start' };

// On a shorter screen a name takes one line and its code stands above, or little map would be left.
const SHORT_WINDOW = 640;

function EndField({ icon, label, name, code, purpose }) {
  const navigation = useNavigation();
  const { language, t } = useLocale();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const parts = isShort || !code || name.includes(code) ? [name] : [name, code];
  return (
    <Touchable
      testID={`${purpose}-field`}
      style={styles.field}
      onPress={() => navigation.navigate('Search', { purpose })}
    >
      <Icon name={icon} size={20} />
      <View style={layout.fill}>
        <View style={styles.caption}>
          <AppText variant="caption" color="textMuted" style={layout.grow}>
            {label}
          </AppText>
          {isShort && !!code && <AppText variant="label">{isolate(code, language)}</AppText>}
        </View>
        <AppText variant="label" numberOfLines={isShort ? 1 : undefined}>
          {parts.map((part) => isolate(part, language)).join(t('separator'))}
        </AppText>
      </View>
    </Touchable>
  );
}

EndField.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  code: PropTypes.string,
  purpose: PropTypes.string.isRequired,
};

/** The From and To fields, which say where the start came from, and the swap button. */
export default function RouteEnds() {
  const { language, t } = useLocale();
  const { campus, placeById } = useCampus();
  const start = useJourney((journey) => journey.start);
  const destPlaceId = useJourney((journey) => journey.destPlaceId);
  const canSwap = useJourney((journey) => journey.canSwap);
  const fields = useRef(null);

  const placeText = (placeId) => {
    const place = placeById.get(placeId);
    return { name: nameOf(place, language), code: place.code };
  };
  const startText = () => {
    if (!start) return { name: t('preview.chooseStart') };
    if (start.placeId) return placeText(start.placeId);
    if (start.anchorCode) {
      return { name: labelOf(findAnchor(campus, start.anchorCode), language) };
    }
    return { name: t(start.source === 'gps' ? 'preview.myLocation' : 'preview.lastStep') };
  };

  return (
    <ScreenHeader onBack={() => endJourney()}>
      <View style={layout.fill}>
        {/* Where large text leaves room for one field, it is the destination with its code. */}
        <HeaderScroll
          ref={fields}
          contentContainerStyle={styles.fields}
          onContentSizeChange={() => fields.current.scrollToEnd({ animated: false })}
        >
          <EndField
            purpose="start"
            icon={SOURCE_ICONS[start?.source ?? 'manual']}
            label={
              start
                ? t('preview.fromSource', {
                    source: t(`preview.sources.${start.reached ? 'reached' : start.source}`),
                  })
                : t('preview.from')
            }
            {...startText()}
          />
          <EndField
            purpose="destination"
            icon="pin"
            label={t('preview.to')}
            {...placeText(destPlaceId)}
          />
        </HeaderScroll>
      </View>
      <IconButton
        testID="swap"
        icon="swap"
        look="onPrimary"
        label={t('preview.swap')}
        disabled={!canSwap}
        onPress={() => swapEnds()}
      />
    </ScreenHeader>
  );
}
