import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { startFromMyLocation, useJourney } from '../../store/journeyStore.js';
import { useLocationStatus } from '../../store/locationStore.js';
import { showPosition } from '../../store/routeView.js';
import { showToast } from '../../store/toastStore.js';
import IconButton from '../common/IconButton.js';
import NoLocationDialog from './NoLocationDialog.js';

const isHopeful = (status) => status === 'searching' || status === 'watching';

/** Hands the position to GPS and centres the map on it. With none, it says what is in the way. */
export default function FindMeButton() {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const status = useLocationStatus((location) => location.status);
  const isLost = useJourney(({ position }) => position.source === 'none');
  const [isWaiting, setWaiting] = useState(false);

  useEffect(() => {
    if (!isWaiting) return undefined;
    return useJourney.subscribe(({ position }, before) => {
      if (position.source === before.position.source) return;
      setWaiting(false);
      if (position.source === 'gps') showPosition();
    });
  }, [isWaiting]);

  const findMe = async () => {
    await startFromMyLocation();
    const { source } = useJourney.getState().position;
    setWaiting(source !== 'gps');
    if (source !== 'none') showPosition();
    else if (isHopeful(useLocationStatus.getState().status)) {
      showToast('noPosition', { status: 'searching' });
    }
  };

  return (
    <>
      <IconButton
        testID="find-me"
        look="floating"
        icon="locate"
        label={t('map.myLocation')}
        onPress={findMe}
      />
      {isWaiting && isLost && isFocused && !isHopeful(status) && (
        <NoLocationDialog status={status} onClose={() => setWaiting(false)} />
      )}
    </>
  );
}
