import { Linking } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import Button from './Button.js';

/** Opens the app's page in the phone's settings. A browser has no such page. */
export default function OpenSettingsButton() {
  const { t } = useLocale();
  if (!Linking.openSettings) return null;
  return (
    <Button
      testID="open-settings"
      look="outline"
      title={t('common.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}
