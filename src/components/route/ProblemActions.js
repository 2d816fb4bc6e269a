import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { showNormalRoute } from '../../store/journeyStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import Button from '../common/Button.js';

/** The way forward when Route Preview has no route to start. */
export default function ProblemActions({ problem }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (problem === 'noStepFreeRoute') {
    return (
      <Button
        testID="show-normal-route"
        title={t('preview.showNormal')}
        onPress={() => showNormalRoute()}
      />
    );
  }
  return (
    <View style={layout.wrappingRow}>
      <Button
        testID="preview-scan"
        icon="qr"
        title={t('preview.scan')}
        style={layout.grow}
        onPress={() => navigation.navigate('QrScan')}
      />
      <Button
        testID="pick-start"
        look="outline"
        title={t('preview.pickStart')}
        style={layout.grow}
        onPress={() => navigation.navigate('Search', { purpose: 'start' })}
      />
    </View>
  );
}

ProblemActions.propTypes = { problem: PropTypes.string };
