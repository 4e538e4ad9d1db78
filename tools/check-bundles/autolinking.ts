import type { PhonePlatform } from '../../src/native/PhonePlatform';
import { runProgram } from '../check-native/runProgram';

export interface LinkedLibrary {
  readonly name: string;
  /** The package's directory. */
  readonly root: string;
  readonly platforms: {
    readonly android?: {
      readonly sourceDir: string;
      readonly isPureCxxDependency?: boolean;
    } | null;
    readonly ios?: object | null;
  };
}

/** The output of `react-native config`, which Gradle and CocoaPods read. */
interface AutolinkingConfiguration {
  readonly project: Partial<Record<PhonePlatform, object | null>>;
  readonly dependencies: Record<string, LinkedLibrary>;
}

export function listLinkedLibraries(): LinkedLibrary[] {
  const { project, dependencies } = JSON.parse(
    runProgram('node_modules/.bin/react-native', ['config']),
  ) as AutolinkingConfiguration;
  if (!project.android || !project.ios) {
    throw new Error('react-native config must find both the Android and the iOS project');
  }
  return Object.values(dependencies);
}
