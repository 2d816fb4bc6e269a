import { useLocale } from '../../hooks/useLocale.js';
import { setStepFreeDefault, useSettings } from '../../store/settingsStore.js';
import SwitchRow from '../common/SwitchRow.js';

export default function StepFreeDefault() {
  const { t } = useLocale();
  const isOn = useSettings((settings) => settings.stepFreeDefault);
  return (
    <SwitchRow
      testID="step-free-default"
      icon="stepFree"
      label={t('settings.stepFreeDefault')}
      value={isOn}
      onChange={setStepFreeDefault}
    />
  );
}
