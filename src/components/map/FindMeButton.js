import { useEffect, useRef } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useJourney } from '../../store/journeyStore.js';
import { requestLocation, useLocationStatus } from '../../store/locationStore.js';
import { showPosition } from '../../store/routeView.js';
import { showToast } from '../../store/toastStore.js';
import IconButton from '../common/IconButton.js';

/** Centres the map on the walker. With no position yet it asks for one, and says what is in the way. */
export default function FindMeButton() {
  const { t } = useLocale();
  const hasPosition = useJourney((journey) => journey.position.source !== 'none');
  const isWaiting = useRef(false);

  useEffect(() => {
    if (hasPosition && isWaiting.current) showPosition();
    isWaiting.current = false;
  }, [hasPosition]);

  const findMe = async () => {
    if (hasPosition) return showPosition();
    isWaiting.current = true;
    if (useLocationStatus.getState().canAskAgain) await requestLocation();
    const { status } = useLocationStatus.getState();
    if (isWaiting.current && status !== 'watching') showToast('noPosition', { status });
  };

  return (
    <IconButton
      testID="find-me"
      look="floating"
      icon="locate"
      label={t('map.myLocation')}
      onPress={findMe}
    />
  );
}
