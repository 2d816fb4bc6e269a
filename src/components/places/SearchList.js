import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import PlaceList from './PlaceList.js';

/** The list of Search's results or suggestions. It returns to its top when `subject` changes. */
export default function SearchList({ subject, rowHeight: forBrowsers, ...props }) {
  const list = useRef(null);
  useEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0)
      list.current.scrollToTop({ animated: false });
  }, [subject]);
  return <PlaceList ref={list} {...props} />;
}

SearchList.propTypes = { subject: PropTypes.any, rowHeight: PropTypes.number };
