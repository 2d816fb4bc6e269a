import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useJourney } from '../../store/journeyStore.js';
import { styles } from '../../styles/HomeRail.styles.js';
import IconButton from '../common/IconButton.js';

export default function HomeRail() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isAtSign = useJourney((journey) => journey.position.source === 'qr');
  return (
    <View style={styles.rail}>
      <IconButton
        testID="saved-button"
        look="round"
        icon="favourite"
        label={t('map.saved')}
        onPress={() => navigation.navigate('Saved')}
      />
      <IconButton
        testID="qr-button"
        look={isAtSign ? 'roundOn' : 'round'}
        icon="qr"
        label={t('common.scan')}
        onPress={() => navigation.navigate('QrScan')}
      />
    </View>
  );
}
