import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/PlaceRow.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** A row among places that is not a place: "My location", or a QR sign. */
export default function ShortcutRow({ icon, title, detail, ...props }) {
  return (
    <Touchable style={styles.row} {...props}>
      <Badge size={40}>
        <Icon name={icon} size={20} />
      </Badge>
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {detail && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

ShortcutRow.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
};
