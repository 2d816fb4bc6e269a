import { useCallback, useEffect, useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isolate } from '../../i18n/bidi.js';
import { nameOf } from '../../i18n/names.js';
import { endJourney, useJourney } from '../../store/journeyStore.js';
import { dropLinkedPlace, endJourneyAndShow, useLinkedPlace } from '../../store/linkedPlace.js';
import ConfirmDialog from '../common/ConfirmDialog.js';

/** Asks before Back, or a link to another place, ends the route. */
export default function EndQuestion() {
  const { language, t } = useLocale();
  const hasArrived = useJourney((journey) => journey.navState === 'arrived');
  const place = useLinkedPlace((linked) => linked.place);
  const [hasGoneBack, setGoneBack] = useState(false);
  const goBack = useCallback(() => setGoneBack(true), []);
  useBackButton(hasArrived ? endJourney : goBack);
  useEffect(() => dropLinkedPlace, []);

  const keepGoing = () => {
    setGoneBack(false);
    dropLinkedPlace();
  };

  if (!hasGoneBack && !place) return null;
  return (
    <ConfirmDialog
      title={t('navigation.endQuestion')}
      body={
        place
          ? t('navigation.endForLink', { name: isolate(nameOf(place, language), language) })
          : t('navigation.endBody')
      }
      confirm={t('navigation.end')}
      cancel={t('navigation.keepGoing')}
      onConfirm={() => (place ? endJourneyAndShow(place) : endJourney())}
      onCancel={keepGoing}
    />
  );
}
