import Config from 'react-native-config';

const setting = (name: string) => Config[name]?.trim() ?? '';

/** From `.env.app`, which the build has checked. A setting left out is blank. */
export const readBuildSettings = () => ({
  apiUrl: setting('API_URL'),
  mapboxToken: setting('MAPBOX_TOKEN'),
  googleWebClientId: setting('GOOGLE_WEB_CLIENT_ID'),
  googleIosClientId: setting('GOOGLE_IOS_CLIENT_ID'),
  appleServicesId: setting('APPLE_SERVICES_ID'),
  appleReturnUrl: setting('APPLE_RETURN_URL'),
});

export type BuildSettings = ReturnType<typeof readBuildSettings>;
