import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fleet Docs',
  slug: 'fleet-docs',
  scheme: 'fleetdocs',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#0D1527',
  ios: { bundleIdentifier: 'org.fleetdocs.app', supportsTablet: true },
  android: { package: 'org.fleetdocs.app' },
  web: { output: 'single', name: 'Fleet Document Management' },
  extra: { serverUrl: process.env.FLEET_SERVER_URL },
};

export default config;
