// A browser's gestures need no root, and importing one would put their libraries in the first bundle.
export { Fragment as GestureRoot } from 'react';
