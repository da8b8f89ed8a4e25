import { useCalendars } from 'expo-localization';

/** Returns the name of the phone's time zone, and renders again when it changes. */
export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? 'UTC';
}
