import { useLocale } from '../../hooks/useLocale.js';
import { LANGUAGES } from '../../i18n/names.js';
import { setLanguage } from '../../store/settingsStore.js';
import Segments from '../common/Segments.js';

export default function LanguageChoice() {
  const { language, t } = useLocale();
  return (
    <Segments
      testID="language"
      role="radio"
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, title: t(`languages.${value}`) }))}
      value={language}
      onChange={setLanguage}
    />
  );
}
