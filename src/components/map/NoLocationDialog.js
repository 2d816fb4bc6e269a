import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Linking } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { isRefused } from '../../store/locationStore.js';
import ConfirmDialog from '../common/ConfirmDialog.js';

/** Says why the walker cannot be found, and leads to the phone's settings or to another start. */
export default function NoLocationDialog({ status, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const leadsToSettings = isRefused(status) && Linking.openSettings !== undefined;

  const confirm = () => {
    onClose();
    if (leadsToSettings) Linking.openSettings();
    else navigation.navigate('Search', { purpose: 'start' });
  };

  return (
    <ConfirmDialog
      title={t('location.unknown')}
      body={t('location.otherWays', { reason: t(`location.${status}`) })}
      confirm={t(leadsToSettings ? 'common.openSettings' : 'qr.near')}
      cancel={t('common.close')}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}

NoLocationDialog.propTypes = {
  status: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
};
