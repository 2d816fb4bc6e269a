import PropTypes from 'prop-types';
import { Platform, Pressable, Switch, View } from 'react-native';
import { noteTouch, shielded } from '../../store/tapStore.js';
import { styles } from '../../styles/SwitchRow.styles.js';
import { colors } from '../../theme/colors.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const TRACK = { false: colors.switchOff, true: colors.primary };
// A busy browser may send both touches of a double tap before their clicks, so each click is noted.
const ON_WEB = Platform.select({ web: { activeThumbColor: colors.surface, onClick: noteTouch } });

/** A switch whose label can be tapped too. Screen readers meet the switch alone. */
export default function SwitchRow({ icon, label, value, onChange, testID }) {
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.label}
        onPress={shielded(() => onChange(!value))}
      >
        <Icon name={icon} />
        <AppText>{label}</AppText>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        testID={testID}
        value={value}
        onValueChange={shielded(onChange)}
        trackColor={TRACK}
        thumbColor={colors.surface}
        style={styles.switch}
        {...ON_WEB}
      />
    </View>
  );
}

SwitchRow.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  testID: PropTypes.string,
};
