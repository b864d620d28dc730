/** The API level of each Android version at which the app's behaviour changes. */
export const API_LEVEL = { android10: 29, android11: 30, android12: 31, android13: 33 } as const;
