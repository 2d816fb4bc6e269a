import { useLocationStatus } from '../store/locationStore.js';
import { useLocale } from './useLocale.js';

const IN_THE_WAY = ['denied', 'approximate', 'servicesOff', 'searching'];

/** Why GPS gives no position, in words, or undefined. */
export function useLocationProblem() {
  const { t } = useLocale();
  const status = useLocationStatus((location) => location.status);
  return IN_THE_WAY.includes(status) ? t(`location.${status}`) : undefined;
}
