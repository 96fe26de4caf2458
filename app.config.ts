import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const config: ExpoConfig = {
  name: 'Payroll Tracking',
  slug: 'payroll-tracking',
  version: packageJson.version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
