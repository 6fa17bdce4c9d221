import { Linking } from 'react-native';

export const LINKS = {
  weatherApi: 'https://www.weatherapi.com/',
  metNorway: 'https://api.met.no/doc/License',
  geoNames: 'https://www.geonames.org/about.html',
  creativeCommons: 'https://creativecommons.org/licenses/by/4.0/',
} as const;

export function openLink(name: keyof typeof LINKS): void {
  // Rejects only on a phone without a browser, where there is nothing else to offer.
  Linking.openURL(LINKS[name]).catch(() => undefined);
}
