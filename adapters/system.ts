export interface SystemAdapter {
  /** Opens this app's page in the system settings, or tells the user that it could not. Never rejects. */
  openSettings(): Promise<void>;
  hideSplash(): void;
  /** Returns the ISO 3166-1 alpha-2 region of the device's locale. */
  getRegion(): string;
  /** Returns the device's IANA time zone. */
  getTimeZone(): string;
}
