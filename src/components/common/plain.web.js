// Elements for what every keystroke redraws. React Native for Web's own run the hooks for touch,
// layout and locale whether or not they are used. These take only the props named here, and need
// `dir` if their style has a start or an end.
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

const base = StyleSheet.create({
  view: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
  },
  text: { whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
});

function plain(Tag, baseStyle) {
  function Plain({
    style,
    testID,
    dir,
    role,
    'aria-label': label,
    'aria-hidden': isHidden,
    children,
  }) {
    const [className, inline] = useMemo(
      () => StyleSheet([baseStyle, style], { writingDirection: dir }),
      [style, dir],
    );
    return (
      <Tag
        className={className}
        style={inline}
        data-testid={testID}
        dir={dir}
        role={role}
        aria-label={label}
        aria-hidden={isHidden}
      >
        {children}
      </Tag>
    );
  }
  Plain.propTypes = {
    style: PropTypes.any,
    testID: PropTypes.string,
    dir: PropTypes.string,
    role: PropTypes.string,
    'aria-label': PropTypes.string,
    'aria-hidden': PropTypes.bool,
    children: PropTypes.node,
  };
  return Plain;
}

export const PlainView = plain('div', base.view);
export const PlainText = plain('div', base.text);
/** Text within text. */
export const Span = plain('span');
