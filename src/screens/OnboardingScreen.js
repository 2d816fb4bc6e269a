import { useEffect, useRef, useState } from 'react';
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
import { overview } from '../data/campus.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useHeight } from '../hooks/useHeight.js';
import { useLocale } from '../hooks/useLocale.js';
import { appNameOf } from '../i18n/appName.js';
import { requestLocation } from '../store/locationStore.js';
import { completeOnboarding } from '../store/settingsStore.js';
import { styles } from '../styles/OnboardingScreen.styles.js';
import { styles as layout } from '../styles/layout.styles.js';

const PANELS = ['search', 'qr', 'stepFree'];
// The height that the name and the picture each need above the words, lest they push those away.
const ROOM_FOR = { name: 70, picture: 190 };

function finishWithLocation() {
  completeOnboarding();
  requestLocation();
}

export function OnboardingScreen() {
  const { language, t } = useLocale();
  const { top } = useSafeAreaInsets();
  const [page, setPage] = useState(0);
  const panel = PANELS[page];
  const isLast = page === PANELS.length - 1;
  const goBack = page > 0 ? () => setPage(page - 1) : null;
  useBackButton(goBack);
  useAnnouncement(t(`onboarding.${panel}.title`));

  const [pageHeight, measurePage] = useHeight(Infinity);
  const [cardHeight, measureCard] = useHeight();
  const room = pageHeight - cardHeight;
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current.scrollTo({ y: 0, animated: false });
  }, [page]);

  return (
    <View style={[styles.screen, { paddingTop: top }]} testID="onboarding-screen">
      <ScrollView
        ref={scroller}
        onLayout={measurePage}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          {room >= ROOM_FOR.name && (
            <AppText variant="strong" color="onPrimary" centred>
              {appNameOf(overview, language)}
            </AppText>
          )}
          {room >= ROOM_FOR.picture && (
            <View style={styles.halo}>
              <Badge size={96}>
                <Icon name={panel} size={48} />
              </Badge>
            </View>
          )}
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
        <View style={styles.card} onLayout={measureCard}>
          <AppText variant="display" role="heading">
            {t(`onboarding.${panel}.title`)}
          </AppText>
          <AppText color="textSoft">{t(`onboarding.${panel}.body`)}</AppText>
          {isLast && <Notice icon="locate" text={t('onboarding.location')} />}
        </View>
      </ScrollView>
      <ActionBar>
        {/* A choice stands by the way on, so that no text size shows one without the other. */}
        {page === 0 && <LanguageChoice />}
        {isLast && <StepFreeDefault />}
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
