import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { wordStep } from '../../services/directions/wording.js';
import { styles } from '../../styles/StepRow.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Touchable from '../common/Touchable.js';
import { stepShape } from '../shapes.js';
import StepGlyph from './StepGlyph.js';

function StepRow({ step, isCurrent, onPress }) {
  const { language } = useLocale();
  const { title, detail } = wordStep(step, language);
  return (
    <Touchable
      testID={`step-${step.index}-${step.kind}`}
      aria-current={isCurrent ? 'step' : undefined}
      accessibilityState={{ selected: isCurrent }}
      style={[styles.row, isCurrent && styles.current]}
      onPress={() => onPress(step.index)}
    >
      <Badge>
        <StepGlyph step={step} />
      </Badge>
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        {!!detail && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

StepRow.propTypes = {
  step: stepShape.isRequired,
  isCurrent: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default memo(StepRow);
