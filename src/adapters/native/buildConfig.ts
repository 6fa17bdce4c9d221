import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    adFreeProductId: z.string(),
    bannerUnitIds: z.object({ ios: z.string(), android: z.string() }),
  }),
});

type BuildConfig = { appVersion: string; adFreeProductId: string; bannerUnitId: string };

/** Reads the values that app.config.ts embeds in the build. */
export function readBuildConfig(): BuildConfig {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return {
    appVersion: version,
    adFreeProductId: extra.adFreeProductId,
    bannerUnitId: Platform.OS === 'ios' ? extra.bannerUnitIds.ios : extra.bannerUnitIds.android,
  };
}
