import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useGates } from '../../hooks/useGates.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useLocationProblem } from '../../hooks/useLocationProblem.js';
import { isolate } from '../../i18n/bidi.js';
import { nameOf } from '../../i18n/names.js';
import { chooseStartPlace, confirmOutside } from '../../store/journeyStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';

const MOST_GATES = 4;

/** Why Route Preview has no route, with the short cuts that fit the reason. */
export default function ProblemAdvice({ problem }) {
  const { language, t } = useLocale();
  const gates = useGates();
  const locationProblem = useLocationProblem();
  return (
    <View style={layout.stack} testID={`problem-${problem}`}>
      <AppText variant="small" color="textSoft">
        {t(`preview.${problem}.body`)}
      </AppText>
      {problem === 'needStart' && locationProblem && (
        <Notice icon="locate" text={locationProblem} />
      )}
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
