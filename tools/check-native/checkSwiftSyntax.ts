import { runProgram } from './runProgram';
import { listSourcePaths } from './sourceFiles';

export function checkSwiftSyntax(): string {
  const paths = listSourcePaths('ios/*.swift');
  runProgram('python3', ['tools/check-native/check_swift_syntax.py', ...paths]);
  return `${paths.length} files`;
}
