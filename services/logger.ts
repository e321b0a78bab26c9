/** Records handled errors in the device's console. Nothing leaves the phone. */
export interface Logger {
  logError(error: unknown): void;
}

export function createLogger(): Logger {
  return { logError: (error) => console.warn(error) };
}
