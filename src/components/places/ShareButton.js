import { overview } from '../../data/campus.js';
import { ownAddress, shareText } from '../../device/share';
import { useLocale } from '../../hooks/useLocale.js';
import { nameOf } from '../../i18n/names.js';
import { linkTo } from '../../services/guidance/links.js';
import { showToast } from '../../store/toastStore.js';
import IconButton from '../common/IconButton.js';
import { placeShape } from '../shapes.js';

const TOASTS = { copied: 'linkCopied', failed: 'shareFailed' };

/** Shares a place's name, code and link. Each has a line, so that Arabic reorders none of them. */
export default function ShareButton({ place }) {
  const { language, t } = useLocale();

  const share = async () => {
    const link = linkTo('place', place.id, overview.siteUrl ?? ownAddress());
    const lines = [nameOf(place, language), place.code, link].filter(Boolean);
    const toast = TOASTS[await shareText(lines.join('\n'))];
    if (toast) showToast(toast);
  };

  return (
    <IconButton
      testID="share"
      look="onPrimary"
      icon="share"
      label={t('place.share')}
      onPress={share}
    />
  );
}

ShareButton.propTypes = { place: placeShape.isRequired };
