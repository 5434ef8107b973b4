// No screen has gestures on the web, which is spared the library's download.
export { Fragment as GestureRoot } from 'react';
