import PropTypes from 'prop-types';
import { Platform, Pressable, Switch, View } from 'react-native';
import { shielded } from '../../store/tapStore.js';
import { styles } from '../../styles/SwitchRow.styles.js';
import { colors } from '../../theme/colors.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const TRACK = { false: colors.switchOff, true: colors.primary };
const WEB_THUMB = Platform.OS === 'web' ? { activeThumbColor: colors.surface } : {};

/** A switch whose label can be tapped too. Screen readers meet the switch alone. */
export default function SwitchRow({ icon, label, value, onChange, testID }) {
  const change = shielded(onChange);
  return (
    <View style={styles.row}>
      <Pressable aria-hidden tabIndex={-1} style={styles.label} onPress={() => change(!value)}>
        <Icon name={icon} />
        <AppText>{label}</AppText>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        testID={testID}
        value={value}
        onValueChange={change}
        trackColor={TRACK}
        thumbColor={colors.surface}
        style={styles.switch}
        {...WEB_THUMB}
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
