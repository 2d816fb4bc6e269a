import { useLocationStatus } from '../store/locationStore.js';
import { useLocale } from './useLocale.js';

/** Why GPS gives no position, in words, or undefined if nothing is known to be in its way. */
export function useLocationProblem() {
  const { t } = useLocale();
  const status = useLocationStatus((location) => location.status);
  return status === 'unasked' || status === 'watching' ? undefined : t(`location.${status}`);
}
