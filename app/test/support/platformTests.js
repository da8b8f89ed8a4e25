import { Platform } from 'react-native';

/** Declares tests that exist only under the preset of `platform`. */
export function describeOnPlatform(platform, declareTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
