import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/Segments.styles.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const ROLES = {
  radio: { group: 'radiogroup', state: 'aria-checked' },
  tab: { group: 'tablist', state: 'aria-selected' },
};

/** A choice of one among a few, side by side. */
export default function Segments({ role, label, options, value, onChange, testID }) {
  return (
    <View role={ROLES[role].group} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...{ [ROLES[role].state]: chosen }}
            testID={`${testID}-${option.value}`}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="strong" color={chosen ? 'onPrimary' : 'textSoft'} centred>
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

Segments.propTypes = {
  role: PropTypes.oneOf(Object.keys(ROLES)).isRequired,
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ value: PropTypes.string, title: PropTypes.string }))
    .isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  testID: PropTypes.string.isRequired,
};
