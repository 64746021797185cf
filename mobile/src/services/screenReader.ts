export interface ScreenReader {
  readIsEnabled(): Promise<boolean>;
}
