import { useState } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { useCampus } from '../store/campusStore.js';
import { campusPoints, fitCamera } from './scene/camera.js';
import { screenPlane } from './scene/screen.js';
import { CAMERA_MOVE_MS } from './style/constants.js';

/** A view rests after every change of its data too, and then where it already was. */
const isNews = (rest, seen) =>
  seen.isDragged ||
  Math.abs(rest.zoom - seen.zoom) > 0.01 ||
  Math.hypot(...screenPlane(seen).toPixels(rest.center)) > 1;

/**
 * Keeps track of where the map looks.
 * - `viewpoint` is where the view is to go. It is fitted once for each `camera.key`, so that nothing
 *   else moves a map that the user has panned. A new bearing alone turns the map where it is.
 * - `seen` is its centre and zoom, there or wherever the user has left it, and whether it `isDragged`.
 */
export function useViewpoint(camera = {}, covered, size) {
  const { key, bearing = 0 } = camera;
  const campus = useCampus((state) => state.campus);
  const durationMs = useReducedMotion() ? 0 : CAMERA_MOVE_MS;
  const aimedAt = ({ center, zoom }) => ({
    key,
    viewpoint: { center, zoom, bearing, durationMs },
    seen: { center, zoom, isDragged: false },
  });
  const fitted = () => {
    const points = camera.points?.length ? camera.points : campusPoints(campus);
    return aimedAt(fitCamera({ ...camera, points }, covered, size));
  };

  const [state, setState] = useState(fitted);
  if (state.key !== key) setState(fitted);
  else if (state.viewpoint.bearing !== bearing) setState(aimedAt(state.seen));

  return {
    viewpoint: state.viewpoint,
    seen: state.seen,
    noteDrag: () =>
      setState((now) =>
        now.seen.isDragged ? now : { ...now, seen: { ...now.seen, isDragged: true } },
      ),
    noteRest: (rest) =>
      setState((now) =>
        isNews(rest, now.seen) ? { ...now, seen: { ...rest, isDragged: false } } : now,
      ),
  };
}
