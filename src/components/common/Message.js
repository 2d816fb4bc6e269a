import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { styles } from '../../styles/Message.styles.js';
import AppText from './AppText.js';
import Badge from './Badge.js';
import Icon from './Icon.js';

/** Fills a screen that has nothing else to show, and says what to do next. */
export default function Message({ icon, title, body, children, testID }) {
  return (
    <ScrollView
      testID={testID}
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Badge size={72}>
        <Icon name={icon} size={32} />
      </Badge>
      <AppText variant="title" role="heading" centred>
        {title}
      </AppText>
      {body && (
        <AppText color="textMuted" centred>
          {body}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

Message.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  body: PropTypes.string,
  children: PropTypes.node,
  testID: PropTypes.string,
};
