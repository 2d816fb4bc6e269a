import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FROM_THE_TOP = { disabled: true };

/** The list behind search results and saved places. Takes FlashList's props. */
export default function PlaceList(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      drawDistance={100}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={{ paddingBottom: bottom }}
      {...props}
    />
  );
}
