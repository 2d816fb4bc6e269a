import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useGates } from '../../hooks/useGates.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isolate } from '../../i18n/bidi.js';
import { nameOf } from '../../i18n/names.js';
import { chooseStartPlace, confirmOutside, useJourney } from '../../store/journeyStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import LocationAdvice from '../map/LocationAdvice.js';
import MapLimits, { isOnlyUnmapped } from './MapLimits.js';

const MOST_GATES = 4;

/** Why Route Preview has no route, with the short cuts that fit the reason. */
export default function ProblemAdvice({ problem }) {
  const { language, t } = useLocale();
  const gates = useGates();
  const normalRoute = useJourney((journey) => journey.normalRoute);
  const body = normalRoute && isOnlyUnmapped(normalRoute) ? 'unmappedBody' : 'body';
  return (
    <View style={layout.stack} testID={`problem-${problem}`}>
      <AppText variant="small" color="textSoft">
        {t(`preview.${problem}.${body}`)}
      </AppText>
      {normalRoute?.crossesUnmappedGround && normalRoute.hasStairs && (
        <MapLimits route={normalRoute} />
      )}
      {problem === 'needStart' && <LocationAdvice />}
      {problem === 'insideBuilding' && (
        <Button
          testID="im-outside"
          look="outline"
          title={t('preview.imOutside')}
          onPress={() => confirmOutside()}
        />
      )}
      {problem === 'farFromCampus' && (
        <View style={layout.wrappingRow}>
          {gates.slice(0, MOST_GATES).map((gate) => (
            <Button
              key={gate.id}
              look="outline"
              title={isolate(nameOf(gate, language), language)}
              style={layout.grow}
              onPress={() => chooseStartPlace(gate.id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

ProblemAdvice.propTypes = { problem: PropTypes.string.isRequired };
