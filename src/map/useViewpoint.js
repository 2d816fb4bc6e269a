import { useState } from 'react';
import { overview } from '../data/campus.js';
import { campusPoints, fitCamera } from './scene/camera.js';

/**
 * The centre and zoom that `camera` asks for, or null until the map has a size. It is worked out
 * once for each key, so that nothing else moves a map that the user has panned.
 */
export function useViewpoint(camera, size) {
  const [fitted, setFitted] = useState(null);
  if (size && (!fitted || fitted.key !== camera?.key)) {
    const points = camera?.points?.length ? camera.points : campusPoints(overview);
    setFitted({ key: camera?.key, viewpoint: fitCamera({ ...camera, points }, size) });
  }
  return fitted?.viewpoint ?? null;
}
