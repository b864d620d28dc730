export type PreviewControls = {
  scenarioNames: string[];
  setLanguage(languageCode: string): void;
  /** Stops simulated time, so that the scenario's state stays as it is. */
  pauseClock(): void;
};

declare global {
  interface Window {
    preview?: PreviewControls;
  }
}
