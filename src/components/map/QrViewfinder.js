import { CameraView } from 'expo-camera';
import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { prepareQrDecoder } from '../../device/qrDecoder';
import { useLocale } from '../../hooks/useLocale.js';
import { scanCode } from '../../store/journeyStore.js';
import { styles } from '../../styles/QrViewfinder.styles.js';
import Notice from '../common/Notice.js';

const QR_ONLY = { barcodeTypes: ['qr'] };
const UNKNOWN_SHOWN_MS = 4000;

prepareQrDecoder();

/** The camera and its frame. Calls `onScanned` once, for the first of the campus's signs. */
export default function QrViewfinder({ onScanned, onMountError }) {
  const { t } = useLocale();
  const [unknownAt, setUnknownAt] = useState(null);
  // The camera reports a code many times a second.
  const isDone = useRef(false);

  useEffect(() => {
    if (unknownAt === null) return undefined;
    const timer = setTimeout(() => setUnknownAt(null), UNKNOWN_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [unknownAt]);

  const read = ({ data }) => {
    if (isDone.current) return;
    isDone.current = scanCode(data, { quiet: true });
    if (isDone.current) onScanned();
    else setUnknownAt(Date.now());
  };

  return (
    <View style={styles.finder}>
      <CameraView
        testID="camera"
        facing="back"
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={read}
        onMountError={onMountError}
      />
      <View style={[styles.frame, unknownAt !== null && styles.wrongFrame]} />
      <View style={styles.message}>
        {unknownAt === null ? (
          <Notice icon="qr" text={t('qr.hint')} />
        ) : (
          <Notice testID="unknown-code" text={t('toast.unknownCode')} />
        )}
      </View>
    </View>
  );
}

QrViewfinder.propTypes = {
  onScanned: PropTypes.func.isRequired,
  onMountError: PropTypes.func.isRequired,
};
