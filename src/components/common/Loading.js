import { ActivityIndicator } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { styles as layout } from '../../styles/layout.styles.js';
import { colors } from '../../theme/colors.js';

export default function Loading() {
  const { t } = useLocale();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
      style={layout.padded}
    />
  );
}
