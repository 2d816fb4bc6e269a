export { Text as PlainText, Text as Span, View as PlainView } from 'react-native';
