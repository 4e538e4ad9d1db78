import { runCommand } from '../cli/runCommand';
import { checkAndroidSpecs } from './checkAndroidSpecs';
import { checkIosSpecs } from './checkIosSpecs';
import { checkKotlinStyle, checkKotlinTests } from './checkKotlin';
import { checkResources } from './checkResources';
import { checkSwiftSyntax } from './checkSwiftSyntax';
import { checkXcodeProject } from './checkXcodeProject';
import { runChecks } from './runChecks';

runCommand(() =>
  runChecks({
    'Kotlin style': checkKotlinStyle,
    'Kotlin tests': checkKotlinTests,
    'Swift syntax': checkSwiftSyntax,
    'Xcode project': checkXcodeProject,
    'Android specs': checkAndroidSpecs,
    'iOS specs': checkIosSpecs,
    Resources: checkResources,
  }),
);
