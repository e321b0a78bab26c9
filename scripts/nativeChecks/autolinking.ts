import { execFileSync } from 'node:child_process';

interface AppleModule {
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
  packages: string[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

function runAutolinking<Output>(
  projectDirectory: string,
  command: string,
  platform: string,
): Output {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: projectDirectory, encoding: 'utf8' }));
}

function listAndroidProjects(projectDirectory: string): AndroidProject[] {
  type Output = { modules: { projects?: AndroidProject[] }[] };
  const { modules } = runAutolinking<Output>(projectDirectory, 'resolve', 'android');
  return modules.flatMap(({ projects }) => projects ?? []);
}

export function listLinkedSwiftClasses(projectDirectory: string): string[] {
  const output = runAutolinking<{ modules: AppleModule[] }>(projectDirectory, 'resolve', 'apple');
  return output.modules.flatMap(({ modules, appDelegateSubscribers }) => [
    ...modules.map((module) => module.class),
    ...appDelegateSubscribers,
  ]);
}

export function listLinkedKotlinClasses(projectDirectory: string): string[] {
  return listAndroidProjects(projectDirectory).flatMap(({ modules, packages }) => [
    ...modules.map((module) => module.classifier),
    ...packages,
  ]);
}

/** Lists the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(projectDirectory: string): string[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>(
    projectDirectory,
    'react-native-config',
    'android',
  );
  return [
    ...listAndroidProjects(projectDirectory).map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}
