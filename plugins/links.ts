/** Opens the server's invitations and family links in the app, where it is installed. */
import type { ConfigPlugin } from 'expo/config-plugins';

import { apiAddress } from '../src/lib/api/address';

/** A dot is any one character. A token's exact length leaves `/f/TOKEN/calendar.ics` to calendars. */
const PATHS = [{ path: '/join' }, { path: '/follow' }, { pathPattern: `/f/${'.'.repeat(22)}` }];

export const withServerLinks: ConfigPlugin = (config) => {
  const address = apiAddress(process.env.EXPO_PUBLIC_API_URL, false);
  if (!address) return config;
  const { host, hostname } = new URL(address);
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: PATHS.map((path) => ({ scheme: 'https', host: hostname, ...path })),
        },
      ],
    },
  };
};
