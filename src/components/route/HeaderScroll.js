import { ScrollView, useWindowDimensions } from 'react-native';

const MOST_OF_WINDOW = 0.36;

/** The part of a route's header that scrolls under large text, so that the rest stays in reach. */
export default function HeaderScroll(props) {
  const { height } = useWindowDimensions();
  return <ScrollView bounces={false} style={{ maxHeight: height * MOST_OF_WINDOW }} {...props} />;
}
