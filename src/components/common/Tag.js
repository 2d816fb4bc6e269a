import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/Tag.styles.js';
import AppText from './AppText.js';

/** A short fact on a grey chip. */
export default function Tag({ text, testID }) {
  return (
    <View style={styles.tag} testID={testID}>
      <AppText variant="label">{text}</AppText>
    </View>
  );
}

Tag.propTypes = { text: PropTypes.string.isRequired, testID: PropTypes.string };
