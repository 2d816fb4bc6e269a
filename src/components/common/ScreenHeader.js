import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale.js';
import { styles } from '../../styles/ScreenHeader.styles.js';
import { space } from '../../theme/metrics.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** The maroon top of a screen: the way back, then a title or the screen's own fields. */
export default function ScreenHeader({ title, onBack, children }) {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.sm }]}>
      <IconButton
        testID="back"
        icon="back"
        look="onPrimary"
        label={t('common.back')}
        onPress={onBack}
      />
      {title && (
        <AppText variant="title" color="onPrimary" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

ScreenHeader.propTypes = {
  title: PropTypes.string,
  onBack: PropTypes.func.isRequired,
  children: PropTypes.node,
};
