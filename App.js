import { SafeAreaProvider } from 'react-native-safe-area-context';
import DirectionRoot from './src/components/common/DirectionRoot.js';
import { GestureRoot } from './src/components/common/GestureRoot';
import TapGuard from './src/components/common/TapGuard.js';
import Toast from './src/components/common/Toast.js';
import { useLaunch } from './src/hooks/useLaunch.js';
import { useLinks } from './src/hooks/useLinks.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import { styles as layout } from './src/styles/layout.styles.js';

export default function App() {
  const isLaunched = useLaunch();
  if (!useLinks(isLaunched)) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <DirectionRoot style={layout.screen} testID="app">
          <TapGuard>
            <AppNavigator />
            <Toast />
          </TapGuard>
        </DirectionRoot>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
