import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ListCell from './ListCell.js';

const FROM_THE_TOP = { disabled: true };

/** The list behind search results and saved places. Takes FlashList's props. */
export default function PlaceList(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      drawDistance={100}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={{ paddingBottom: bottom }}
      {...props}
    />
  );
}
