import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/common/AppText.js';
import ConfirmedButton from '../components/common/ConfirmedButton.js';
import ScreenHeader from '../components/common/ScreenHeader.js';
import SectionTitle from '../components/common/SectionTitle.js';
import ClearRecentsButton from '../components/settings/ClearRecentsButton.js';
import Fact from '../components/settings/Fact.js';
import LanguageChoice from '../components/settings/LanguageChoice.js';
import StepFreeDefault from '../components/settings/StepFreeDefault.js';
import { overview } from '../data/campus.js';
import { useLocale } from '../hooks/useLocale.js';
import { isolate } from '../i18n/bidi.js';
import { nameOf } from '../i18n/names.js';
import { useSaved } from '../store/savedStore.js';
import { deleteAllSavedData } from '../store/startup.js';
import { showToast } from '../store/toastStore.js';
import { styles } from '../styles/SettingsScreen.styles.js';
import { styles as layout } from '../styles/layout.styles.js';

async function deleteAll() {
  if (await deleteAllSavedData()) showToast('deleted');
}

function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
      {!!note && (
        <AppText variant="small" color="textMuted">
          {note}
        </AppText>
      )}
    </View>
  );
}

Section.propTypes = {
  title: PropTypes.string.isRequired,
  note: PropTypes.string,
  children: PropTypes.node.isRequired,
};

export function SettingsScreen({ navigation }) {
  const { language, t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const hasRecents = useSaved((saved) => saved.recents.length > 0);
  const { version, builtAt } = overview.dataVersion;
  const campusName = nameOf(overview, language) ?? overview.nameEn;
  const mapNote = overview.demo
    ? t('settings.demo')
    : isolate(overview.attribution ?? '', language);

  return (
    <View style={layout.screen} testID="settings-screen">
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <Section title={t('settings.language')}>
          <LanguageChoice />
        </Section>
        <Section title={t('settings.routes')}>
          <StepFreeDefault />
          <Fact label={t('settings.units')} value={t('settings.metres')} />
        </Section>
        <Section title={t('settings.data')} note={t('settings.privacy')}>
          <ClearRecentsButton title={t('settings.clearRecents')} disabled={!hasRecents} />
          <ConfirmedButton
            testID="delete-all"
            look="danger"
            title={t('settings.deleteAll')}
            question={t('settings.deleteAllQuestion')}
            body={t('settings.deleteAllBody')}
            confirm={t('settings.delete')}
            onConfirm={deleteAll}
          />
        </Section>
        <Section title={t('settings.map')} note={mapNote}>
          {!!campusName && (
            <Fact label={t('settings.campus')} value={isolate(campusName, language)} />
          )}
          <Fact label={t('settings.dataVersion')} value={isolate(version, language)} />
          <Fact label={t('settings.builtAt')} value={isolate(builtAt.split('T')[0], language)} />
        </Section>
      </ScrollView>
    </View>
  );
}

SettingsScreen.propTypes = { navigation: PropTypes.object.isRequired };
