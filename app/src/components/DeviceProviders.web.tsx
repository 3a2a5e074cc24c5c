// A browser needs neither native gestures nor a keyboard controller, and they would double the first load.
export { Fragment as DeviceProviders } from 'react';
