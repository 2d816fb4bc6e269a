import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { ensureCampus, useCampus } from '../../store/campusStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import { colors } from '../../theme/colors.js';
import Button from '../common/Button.js';
import Message from '../common/Message.js';

/** Shows its children once the campus has loaded, or sooner if what they have `isEnough`. */
export default function WhenCampusLoaded({ isEnough = false, children }) {
  const { t } = useLocale();
  const status = useCampus((state) => state.status);
  if (isEnough || status === 'ready') return children;
  if (status === 'failed') {
    return (
      <Message icon="warning" title={t('search.dataFailed')}>
        <Button title={t('common.retry')} onPress={() => ensureCampus()} />
      </Message>
    );
  }
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
      style={layout.padded}
    />
  );
}

WhenCampusLoaded.propTypes = { isEnough: PropTypes.bool, children: PropTypes.node };
