import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../components/common/Button.js';
import Message from '../components/common/Message.js';
import { useLocale } from '../hooks/useLocale.js';
import { endJourney } from '../store/journeyStore.js';
import { showWholeCampus } from '../store/mapViewStore.js';
import { styles as layout } from '../styles/layout.styles.js';

// A browser's covered screen keeps its size, for the map's sake, but takes no keyboard focus.
const COVERED = Platform.OS === 'web' ? { visibility: 'hidden' } : null;

function CrashMessage({ resetErrorBoundary }) {
  const { t } = useLocale();
  return (
    <SafeAreaView style={layout.screen}>
      <Message testID="crash" icon="warning" title={t('crash.title')} body={t('crash.body')}>
        <Button testID="crash-back" title={t('crash.back')} onPress={resetErrorBoundary} />
      </Message>
    </SafeAreaView>
  );
}

CrashMessage.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };

/** Wraps every screen, so that an error in one leaves a way back. */
export default function ScreenFrame({ navigation, children }) {
  const isFocused = useIsFocused();
  const goBack = () => {
    if (navigation.canGoBack()) return navigation.popToTop();
    endJourney();
    showWholeCampus();
  };
  return (
    <View style={[layout.screen, !isFocused && COVERED]}>
      <ErrorBoundary FallbackComponent={CrashMessage} onReset={goBack}>
        <Suspense>{children}</Suspense>
      </ErrorBoundary>
    </View>
  );
}

ScreenFrame.propTypes = {
  navigation: PropTypes.object.isRequired,
  children: PropTypes.node.isRequired,
};
