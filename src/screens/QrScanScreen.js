import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import ActionBar from '../components/common/ActionBar.js';
import Button from '../components/common/Button.js';
import Message from '../components/common/Message.js';
import OpenSettingsButton from '../components/common/OpenSettingsButton.js';
import ScreenHeader from '../components/common/ScreenHeader.js';
import QrViewfinder from '../components/map/QrViewfinder.js';
import WhenCampusLoaded from '../components/places/WhenCampusLoaded.js';
import { useCameraAccess } from '../hooks/useCameraAccess.js';
import { useLocale } from '../hooks/useLocale.js';
import { styles as layout } from '../styles/layout.styles.js';

export default function QrScanScreen({ navigation }) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const { access, onMountError } = useCameraAccess();

  return (
    <View style={layout.screen} testID="qr-screen">
      <ScreenHeader title={t('qr.title')} onBack={navigation.goBack} />
      <View style={layout.fill}>
        {access === 'granted' && isFocused && (
          <WhenCampusLoaded>
            <QrViewfinder onScanned={navigation.goBack} onMountError={onMountError} />
          </WhenCampusLoaded>
        )}
        {(access === 'denied' || access === 'missing') && (
          <Message
            testID={`camera-${access}`}
            icon="camera"
            title={t(`qr.${access}.title`)}
            body={t(`qr.${access}.body`)}
          >
            {access === 'denied' && <OpenSettingsButton />}
          </Message>
        )}
      </View>
      <ActionBar>
        <Button
          testID="im-near"
          icon="pin"
          title={t('qr.near')}
          onPress={() => navigation.replace('Search', { purpose: 'start' })}
        />
      </ActionBar>
    </View>
  );
}

QrScanScreen.propTypes = { navigation: PropTypes.object.isRequired };
