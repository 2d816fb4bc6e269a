import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/SettingsScreen.styles.js';
import AppText from '../common/AppText.js';

/** A setting that can be read and not changed. */
export default function Fact({ label, value }) {
  return (
    <View accessible style={styles.fact}>
      <AppText>{label}</AppText>
      <AppText color="textMuted">{value}</AppText>
    </View>
  );
}

Fact.propTypes = { label: PropTypes.string.isRequired, value: PropTypes.string.isRequired };
