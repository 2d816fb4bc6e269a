import PropTypes from 'prop-types';
import { useLocale } from '../../hooks/useLocale.js';
import { clearRecents } from '../../store/savedStore.js';
import ConfirmedButton from '../common/ConfirmedButton.js';

export default function ClearRecentsButton({ title, disabled }) {
  const { t } = useLocale();
  return (
    <ConfirmedButton
      testID="clear-recents"
      look="outline"
      title={title}
      disabled={disabled}
      question={t('settings.clearRecentsQuestion')}
      body={t('settings.clearRecentsBody')}
      confirm={t('saved.clearAll')}
      onConfirm={() => clearRecents()}
    />
  );
}

ClearRecentsButton.propTypes = { title: PropTypes.string.isRequired, disabled: PropTypes.bool };
