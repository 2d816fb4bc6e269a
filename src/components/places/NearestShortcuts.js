import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { campusHas, knowsPosition } from '../../store/campusStore.js';
import { styles } from '../../styles/NearestShortcuts.styles.js';
import Button from '../common/Button.js';
import SectionTitle from '../common/SectionTitle.js';

const TYPES = ['toilets', 'prayer', 'food'];

/**
 * One tap to the list of toilets, prayer rooms or places to eat, nearest first. It lists and does not
 * route, since the very nearest may be for men only, or for women.
 */
export default function NearestShortcuts({ onPick }) {
  const { t } = useLocale();
  const types = useMemo(() => TYPES.filter(campusHas), []);
  if (types.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle title={t(knowsPosition() ? 'search.nearest' : 'search.needs')} />
      <View style={styles.buttons}>
        {types.map((type) => (
          <Button
            key={type}
            testID={`nearest-${type}`}
            look="tinted"
            icon={type}
            title={t(`search.need.${type}`)}
            style={styles.button}
            onPress={() => {
              Keyboard.dismiss();
              onPick(t(`search.need.${type}`));
            }}
          />
        ))}
      </View>
    </View>
  );
}

NearestShortcuts.propTypes = { onPick: PropTypes.func.isRequired };
