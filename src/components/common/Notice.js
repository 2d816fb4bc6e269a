import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useAnnouncement, LIVE_REGION } from '../../hooks/useAnnouncement.js';
import { styles } from '../../styles/Notice.styles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A band that says something which the user should not miss. */
export default function Notice({ icon = 'warning', text, testID }) {
  useAnnouncement(text);
  return (
    <View style={styles.band} testID={testID} {...LIVE_REGION}>
      <Icon name={icon} size={20} color="primaryDark" />
      <AppText variant="small" color="primaryDark">
        {text}
      </AppText>
    </View>
  );
}

Notice.propTypes = {
  icon: PropTypes.string,
  text: PropTypes.string.isRequired,
  testID: PropTypes.string,
};
