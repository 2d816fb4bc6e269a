import BottomSheet from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { styles } from '../../styles/Sheet.styles.js';

// The library's own handle and ground speak English to screen readers, so these are silent.
// Every sheet has a button that does what dragging does.
const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const Ground = () => <View style={styles.ground} />;

export const HANDLE_HEIGHT = styles.handle.height;

/** A maroon bottom sheet. Takes the library's props. */
export default function Sheet(props) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={Ground}
      {...props}
    />
  );
}
