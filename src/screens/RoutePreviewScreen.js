import { useEffect } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import Notice from '../components/common/Notice.js';
import SwitchRow from '../components/common/SwitchRow.js';
import Tag from '../components/common/Tag.js';
import MapLimits, { isOnlyUnmapped } from '../components/route/MapLimits.js';
import ProblemActions from '../components/route/ProblemActions.js';
import ProblemAdvice from '../components/route/ProblemAdvice.js';
import RouteEnds from '../components/route/RouteEnds.js';
import RouteLayout from '../components/route/RouteLayout.js';
import { LIVE_REGION, useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useHasUndrawnEnd } from '../hooks/useHasUndrawnEnd.js';
import { useLocale } from '../hooks/useLocale.js';
import { formatDistance, formatFloorChanges, formatMinutes } from '../i18n/quantities.js';
import { wordSummary } from '../services/directions/wording.js';
import { endJourney, setStepFree, startNavigation, useJourney } from '../store/journeyStore.js';
import { clearSelection, useMapView } from '../store/mapViewStore.js';
import { showWholeRoute } from '../store/routeView.js';
import { styles as layout } from '../styles/layout.styles.js';

const previewFields = ({ route, problem, setback, stepFree, stairsWarning, destPlaceId }) => ({
  route,
  problem,
  setback,
  stepFree,
  stairsWarning,
  destPlaceId,
});

export function RoutePreviewScreen() {
  const { language, t } = useLocale();
  const { route, problem, setback, stepFree, stairsWarning, destPlaceId } = useJourney(
    useShallow(previewFields),
  );
  const hasUndrawnEnd = useHasUndrawnEnd();
  const headline = route ? wordSummary(route, language) : t(`preview.${problem}.title`);
  const minutes = route && formatMinutes(route.etaMin, language);
  useAnnouncement([headline, minutes].filter(Boolean).join(t('separator')));
  useBackButton(endJourney);
  useEffect(showWholeRoute, [route, destPlaceId]);
  // Back returns to the place that the preview was opened from, while that is its destination.
  useEffect(() => {
    if (useMapView.getState().selectedPlaceId !== destPlaceId) clearSelection();
  }, [destPlaceId]);

  return (
    <RouteLayout
      testID="preview-screen"
      header={<RouteEnds />}
      steps={route?.steps}
      headline={
        <AppText
          testID="route-headline"
          variant={route ? 'label' : 'title'}
          role="heading"
          {...LIVE_REGION}
        >
          {headline}
        </AppText>
      }
      summary={
        <>
          {setback && (
            <Notice testID="swap-failed" text={t(`preview.noWayBack.${setback.reason}`)} />
          )}
          {route && <MapLimits route={route} />}
          {route ? (
            <View style={layout.wrappingRow}>
              <AppText testID="route-minutes" variant="title">
                {minutes}
              </AppText>
              <Tag testID="route-distance" text={formatDistance(route.totalM, language)} />
              {/* The floors to or from a room that nobody has drawn are not counted. */}
              {!hasUndrawnEnd && (
                <Tag
                  testID="route-floor-changes"
                  text={formatFloorChanges(route.floorChanges, language)}
                />
              )}
            </View>
          ) : (
            <ProblemAdvice problem={problem} />
          )}
          <SwitchRow
            testID="step-free"
            icon="stepFree"
            label={t('preview.stepFree')}
            value={stepFree}
            onChange={setStepFree}
          />
        </>
      }
      actions={
        route ? (
          <>
            {stairsWarning && (
              <Notice
                testID="stairs-warning"
                text={t(
                  isOnlyUnmapped(route) ? 'preview.unmappedWarning' : 'preview.stairsWarning',
                )}
              />
            )}
            <Button
              testID="start-navigation"
              icon="directions"
              title={t('preview.start')}
              onPress={() => startNavigation()}
            />
          </>
        ) : (
          <ProblemActions problem={problem} />
        )
      }
    />
  );
}
