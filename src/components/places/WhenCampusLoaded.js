import PropTypes from 'prop-types';
import { useLocale } from '../../hooks/useLocale.js';
import { ensureCampus, useCampus } from '../../store/campusStore.js';
import Button from '../common/Button.js';
import Loading from '../common/Loading.js';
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
  return <Loading />;
}

WhenCampusLoaded.propTypes = { isEnough: PropTypes.bool, children: PropTypes.node };
