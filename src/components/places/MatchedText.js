import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { styles } from '../../styles/PlaceRow.styles.js';
import AppText from '../common/AppText.js';

/** Marks what a query matched. Only the ground changes: another font would break the joining. */
export default function MatchedText({ text, ranges = [], ...props }) {
  const parts = [];
  let written = 0;
  for (const [start, end] of ranges) {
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

MatchedText.propTypes = {
  text: PropTypes.string.isRequired,
  ranges: PropTypes.arrayOf(PropTypes.arrayOf(PropTypes.number)),
};
