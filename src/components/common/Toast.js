import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIVE_REGION, useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isolate } from '../../i18n/bidi.js';
import { labelOf, nameOf } from '../../i18n/names.js';
import { findAnchor } from '../../services/guidance/signs.js';
import { useCampus } from '../../store/campusStore.js';
import { useMapView } from '../../store/mapViewStore.js';
import { dismissToast, useToast } from '../../store/toastStore.js';
import { styles } from '../../styles/Toast.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import { space } from '../../theme/metrics.js';
import AppText from './AppText.js';
import Button from './Button.js';

const SHOWN_MS = 4500;
const TIME_TO_UNDO_MS = 10_000;
const ABOVE_BUTTONS = 136;

function subjectOf({ anchorCode, placeId }, language) {
  const { campus, placeById } = useCampus.getState();
  if (anchorCode) return labelOf(findAnchor(campus, anchorCode), language);
  return placeId ? nameOf(placeById.get(placeId), language) : '';
}

/** Shows the latest passing message above every screen. */
export default function Toast() {
  const { language, direction, t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const covered = useMapView((view) => view.covered);
  const mapFoot = covered.bottom + covered.logoHeight;
  const lift = Math.max(bottom + ABOVE_BUTTONS, Math.min(mapFoot + space.sm, height / 2));
  // It stands between whichever of the map's controls reach as high as it does.
  const insets = [covered.left, covered.right].map((controls) =>
    controls.height > 0 && mapFoot + controls.height > lift ? controls.width + space.sm : space.lg,
  );
  const [start, end] = direction === 'rtl' ? insets.reverse() : insets;
  const toast = useToast((state) => state.toast);
  const text =
    toast &&
    t(`toast.${toast.kind}`, {
      position: toast.position,
      total: toast.total,
      name: isolate(subjectOf(toast, language), language),
      reason: toast.status && t(`location.${toast.status}`),
    });
  useAnnouncement(text, toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismissToast, toast.undo ? TIME_TO_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const undo = () => {
    dismissToast();
    toast.undo();
  };

  return (
    <View style={[styles.place, { start, end, bottom: lift }]} {...LIVE_REGION}>
      {toast && (
        <View style={[styles.toast, !toast.undo && styles.untappable]} testID="toast">
          <AppText color="onPrimary" style={layout.grow}>
            {text}
          </AppText>
          {toast.undo && (
            <Button testID="undo" look="onPrimary" title={t('toast.undo')} onPress={undo} />
          )}
        </View>
      )}
    </View>
  );
}
