import PropTypes from 'prop-types';
import { Modal, ScrollView, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { styles } from '../../styles/ConfirmDialog.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from './AppText.js';
import Button from './Button.js';
import DirectionRoot from './DirectionRoot.js';
import TapGuard from './TapGuard.js';

/** Asks before something is lost. The system's alert would follow the phone's language, not ours. */
export default function ConfirmDialog({ title, body, confirm, cancel, onConfirm, onCancel }) {
  const { t } = useLocale();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <TapGuard>
        <DirectionRoot style={styles.scrim}>
          <ScrollView style={styles.card} contentContainerStyle={styles.content} testID="dialog">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText color="textSoft">{body}</AppText>
            <View style={layout.wrappingRow}>
              <Button
                testID="dialog-cancel"
                look="outline"
                title={cancel ?? t('common.cancel')}
                style={layout.grow}
                onPress={onCancel}
              />
              <Button
                testID="dialog-confirm"
                title={confirm}
                style={layout.grow}
                onPress={onConfirm}
              />
            </View>
          </ScrollView>
        </DirectionRoot>
      </TapGuard>
    </Modal>
  );
}

ConfirmDialog.propTypes = {
  title: PropTypes.string.isRequired,
  body: PropTypes.string.isRequired,
  confirm: PropTypes.string.isRequired,
  cancel: PropTypes.string,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};
