import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { CATEGORIES, PLACE_CATEGORIES } from '../../services/campus/placeKinds.js';
import { styles } from '../../styles/CategoryChips.styles.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

/** The chips wrap rather than scroll, so all four are always in sight. */
function CategoryChips({ value, onChange }) {
  const { language, t } = useLocale();
  return (
    <View role="group" aria-label={t('search.filters')} style={styles.chips}>
      {CATEGORIES.map((category) => {
        const chosen = category === value;
        return (
          <Touchable
            key={category}
            testID={`chip-${category}`}
            role="checkbox"
            aria-checked={chosen}
            style={[styles.chip, chosen && styles.chosen]}
            onPress={() => onChange(chosen ? undefined : category)}
          >
            <AppText variant="label" color={chosen ? 'onPrimary' : 'textSoft'} centred>
              {PLACE_CATEGORIES[category].chip[language]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

CategoryChips.propTypes = {
  value: PropTypes.oneOf(CATEGORIES),
  onChange: PropTypes.func.isRequired,
};

export default memo(CategoryChips);
