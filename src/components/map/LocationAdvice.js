import { useState } from 'react';
import { mayAskAgain } from '../../device/location';
import { useLocale } from '../../hooks/useLocale.js';
import { useLocationProblem } from '../../hooks/useLocationProblem.js';
import { isRefused, requestLocation, useLocationStatus } from '../../store/locationStore.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import OpenSettingsButton from '../common/OpenSettingsButton.js';

/** Why GPS gives no position, and the way to allow it: the system's dialog, and then its settings. */
export default function LocationAdvice() {
  const { t } = useLocale();
  const status = useLocationStatus((location) => location.status);
  const problem = useLocationProblem();
  const [hasAsked, setAsked] = useState(false);
  const canAsk = status === 'unasked' || (isRefused(status) && mayAskAgain() && !hasAsked);

  return (
    <>
      {problem && <Notice testID={`location-${status}`} icon="locate" text={problem} />}
      {canAsk && (
        <Button
          testID="use-location"
          look="outline"
          icon="locate"
          title={t('location.allow')}
          onPress={() => requestLocation().then(() => setAsked(true))}
        />
      )}
      {!canAsk && isRefused(status) && <OpenSettingsButton />}
    </>
  );
}
