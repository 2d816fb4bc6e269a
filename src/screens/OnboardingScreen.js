import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar from '../components/common/ActionBar.js';
import AppText from '../components/common/AppText.js';
import Badge from '../components/common/Badge.js';
import Button from '../components/common/Button.js';
import Icon from '../components/common/Icon.js';
import IconButton from '../components/common/IconButton.js';
import Notice from '../components/common/Notice.js';
import LanguageChoice from '../components/settings/LanguageChoice.js';
import StepFreeDefault from '../components/settings/StepFreeDefault.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useLocale } from '../hooks/useLocale.js';
import { requestLocation } from '../store/locationStore.js';
import { completeOnboarding } from '../store/settingsStore.js';
import { styles } from '../styles/OnboardingScreen.styles.js';
import { styles as layout } from '../styles/layout.styles.js';

const PANELS = ['search', 'qr', 'stepFree'];

function finishWithLocation() {
  completeOnboarding();
  requestLocation();
}

export function OnboardingScreen() {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  const [page, setPage] = useState(0);
  const panel = PANELS[page];
  const isLast = page === PANELS.length - 1;
  const goBack = page > 0 ? () => setPage(page - 1) : null;
  useBackButton(goBack);
  useAnnouncement(t(`onboarding.${panel}.title`));

  return (
    <View style={[styles.screen, { paddingTop: top }]} testID="onboarding-screen">
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <AppText variant="strong" color="onPrimary" centred>
            {t('appName')}
          </AppText>
          <View style={styles.halo}>
            <Badge size={96}>
              <Icon name={panel} size={48} />
            </Badge>
          </View>
          <View
            accessible
            role="img"
            aria-label={t('onboarding.progress', { page: page + 1, pages: PANELS.length })}
            style={styles.dots}
          >
            {PANELS.map((name) => (
              <View key={name} style={[styles.dot, name === panel && styles.currentDot]} />
            ))}
          </View>
          {goBack && (
            <View style={styles.back}>
              <IconButton
                testID="back"
                icon="back"
                look="onPrimary"
                label={t('common.back')}
                onPress={goBack}
              />
            </View>
          )}
        </View>
        <View style={styles.card}>
          <AppText variant="display" role="heading">
            {t(`onboarding.${panel}.title`)}
          </AppText>
          <AppText color="textSoft">{t(`onboarding.${panel}.body`)}</AppText>
          {page === 0 && <LanguageChoice />}
          {isLast && <StepFreeDefault />}
          {isLast && <Notice icon="locate" text={t('onboarding.location')} />}
        </View>
      </ScrollView>
      <ActionBar>
        {isLast ? (
          <View style={layout.wrappingRow}>
            <Button
              testID="allow-location"
              title={t('onboarding.allowLocation')}
              style={layout.grow}
              onPress={finishWithLocation}
            />
            <Button
              testID="skip-location"
              look="outline"
              title={t('onboarding.skipLocation')}
              style={layout.grow}
              onPress={() => completeOnboarding()}
            />
          </View>
        ) : (
          <Button
            testID="onboarding-next"
            title={t('onboarding.next')}
            endIcon="next"
            onPress={() => setPage(page + 1)}
          />
        )}
      </ActionBar>
    </View>
  );
}
