import PropTypes from 'prop-types';
import { useCallback, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { styles } from '../../styles/SearchField.styles.js';
import { colors } from '../../theme/colors.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';

export default function SearchField({ value, placeholder, onChange, onSubmit }) {
  const { direction, t } = useLocale();
  const input = useRef(null);
  const clear = useCallback(() => {
    onChange('');
    input.current.focus();
  }, [onChange]);
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textMuted" />
      <TextInput
        ref={input}
        testID="search-input"
        role="searchbox"
        aria-label={t('search.field')}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, styles[direction]]}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {value !== '' && (
        <IconButton testID="search-clear" icon="close" label={t('search.clear')} onPress={clear} />
      )}
    </View>
  );
}

SearchField.propTypes = {
  value: PropTypes.string.isRequired,
  placeholder: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  onSubmit: PropTypes.func.isRequired,
};
