/** Checks by description. Each one throws when the prebuilt `projectDirectory` violates it. */
export type NativeChecks = Record<string, (projectDirectory: string) => void>;
