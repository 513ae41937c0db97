import { subtle as quickSubtle } from 'react-native-quick-crypto';

// quick-crypto implements WebCrypto but declares its own key types.
export const subtle = quickSubtle as unknown as SubtleCrypto;
