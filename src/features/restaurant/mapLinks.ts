import type { LatLng } from '@cheap-eats/domain';
import type { Preferences } from '@features/preferences';
import type { Phone } from '@services/device';

const coordinates = ({ lat, lng }: LatLng) => `${lat}%2C${lng}`;

function hasUnifiedAppleLinks(iosVersion: string) {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Names the destination alone: the maps app finds the start by itself. */
export function walkingDirectionsLink(
  destination: LatLng,
  phone: Pick<Phone, 'system' | 'systemVersion'>,
  mapsApp: Preferences['mapsApp'],
): string {
  const to = coordinates(destination);
  if (phone.system !== 'ios' || mapsApp === 'google') {
    return `https://www.google.com/maps/dir/?api=1&destination=${to}&travelmode=walking`;
  }
  return hasUnifiedAppleLinks(phone.systemVersion)
    ? `https://maps.apple.com/directions?destination=${to}&mode=walking`
    : `https://maps.apple.com/?daddr=${to}&dirflg=w`;
}

/** Opens on any phone or computer, whatever the sender uses. */
export const placeLink = (place: LatLng) =>
  `https://www.google.com/maps/search/?api=1&query=${coordinates(place)}`;
