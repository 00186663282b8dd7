export type DeviceLocale = {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  is24HourClock: boolean;
};

export interface LocaleService {
  getDeviceLocale(): DeviceLocale;
}
