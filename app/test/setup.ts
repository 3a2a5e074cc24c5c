import 'react-native-gesture-handler/jestSetup';
import '../src/i18n';

// Native modules that jest-expo does not stand in for, with their makers' own mocks.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A font would load after the first render, outside `act`.
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));

// A phone's own. Node's cannot hold a part that names a file by its address.
global.FormData = require('react-native/Libraries/Network/FormData').default;

// The stack navigator reads this at import, which prints a notice of deprecation in every test file.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });
