import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { matchRanges } from '../../services/search/highlight.js';
import { styles } from '../../styles/PlaceRow.styles.js';
import AppText from '../common/AppText.js';

/** Marks what a query matched. Only the ground changes: another font would break the joining. */
export default function MatchedText({ text, query, ...props }) {
  const parts = [];
  let written = 0;
  for (const [start, end] of query ? matchRanges(text, query) : []) {
    parts.push(
      text.slice(written, start),
      <Text key={start} testID="match" style={styles.match}>
        {text.slice(start, end)}
      </Text>,
    );
    written = end;
  }
  return (
    <AppText {...props}>
      {parts}
      {text.slice(written)}
    </AppText>
  );
}

MatchedText.propTypes = { text: PropTypes.string.isRequired, query: PropTypes.string };
