import { Share } from 'react-native';

/** Where this copy of the app is served. A phone's app has no address. */
export const ownAddress = () => undefined;

/** Opens the system's share sheet. Resolves to 'offered' or 'failed'. */
export const shareText = (message) =>
  Share.share({ message }).then(
    () => 'offered',
    () => 'failed',
  );
