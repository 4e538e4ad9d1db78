// A worklet runs in another JavaScript runtime, on copies of the variables that it captures. The
// browser preview has one runtime, so a capture that fails on a phone works there.

import { relative } from 'node:path';
import ts from 'typescript';

import { assertNoProblems } from '../check-native/runChecks';
import type { Bundle } from './checkBundle';

/** The functions and objects of these libraries work in every runtime. */
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets)|@shopify\/react-native-skia)\//;
/** The Babel plugin converts the callbacks of these libraries to worklets. */
const CALLBACK_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
/** The Babel plugin emits it once per worklet. */
const WORKLET_MARKER = '.__workletHash = ';
const COPYABLE_CLASS_PATTERN = /^(ArrayBuffer|RegExp|(Int|Uint|Float)\d+Array)$/;

function getDeclaration(checker: ts.TypeChecker, symbol?: ts.Symbol): ts.Declaration | undefined {
  const isImport = symbol !== undefined && (symbol.flags & ts.SymbolFlags.Alias) !== 0;
  return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.declarations?.[0];
}

function isDeclaredIn(pathPattern: RegExp, declaration?: ts.Declaration): boolean {
  return pathPattern.test(declaration?.getSourceFile().fileName ?? '');
}

function isScheduledOnMainRuntime(node: ts.Node): boolean {
  const call = node.parent;
  return (
    ts.isCallExpression(call) &&
    call.expression.getText() === 'scheduleOnRN' &&
    call.arguments[0] === node
  );
}

/** Gesture Handler does not copy the callbacks of a gesture that has `runOnJS: true`. */
function isMainRuntimeCallback({ parent }: ts.Node): boolean {
  return (
    ts.isPropertyAssignment(parent) &&
    parent.parent.properties.some((property) => property.getText() === 'runOnJS: true')
  );
}

function isLibraryCallback(checker: ts.TypeChecker, node: ts.Node): boolean {
  const argument = ts.isPropertyAssignment(node.parent) ? node.parent.parent : node;
  if (!ts.isCallExpression(argument.parent) || isScheduledOnMainRuntime(node)) {
    return false;
  }
  const callee = checker.getSymbolAtLocation(argument.parent.expression);
  return isDeclaredIn(CALLBACK_LIBRARY_PATTERN, getDeclaration(checker, callee));
}

/** The identifiers that name a function declaration. Any other function is its own reference. */
function listReferences(checker: ts.TypeChecker, node: ts.Node): ts.Node[] {
  if (!ts.isFunctionDeclaration(node)) {
    return [node];
  }
  return listDescendants(node.parent)
    .filter((child) => ts.isIdentifier(child) && child.text === node.name?.text)
    .filter((child) => checker.getSymbolAtLocation(child)?.valueDeclaration === node);
}

function isWorklet(checker: ts.TypeChecker, node: ts.Node): node is ts.FunctionLikeDeclaration {
  if (!ts.isFunctionLike(node) || !('body' in node) || node.body === undefined) {
    return false;
  }
  if (ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';") {
    return true;
  }
  return listReferences(checker, node).some((reference) => isLibraryCallback(checker, reference));
}

/** Whether `node` is a worklet, or a variable or `useCallback` call that holds one. */
function isWorkletValue(checker: ts.TypeChecker, node?: ts.Node): boolean {
  if (node === undefined) {
    return false;
  }
  if (ts.isVariableDeclaration(node)) {
    return isWorkletValue(checker, node.initializer);
  }
  if (ts.isCallExpression(node) && node.expression.getText() === 'useCallback') {
    return isWorkletValue(checker, node.arguments[0]);
  }
  return isWorklet(checker, node);
}

/** Whether a value of `type` is plain data: a copy loses functions and prototypes. */
function isCopyable(checker: ts.TypeChecker, type: ts.Type, visited = new Set<ts.Type>()): boolean {
  const symbol = type.aliasSymbol ?? type.getSymbol();
  if (visited.has(type) || isDeclaredIn(WORKLET_LIBRARY_PATTERN, symbol?.declarations?.[0])) {
    return true;
  }
  visited.add(type);
  const areCopyable = (types: readonly ts.Type[]): boolean =>
    types.every((member) => isCopyable(checker, member, visited));
  if (type.isUnionOrIntersection()) {
    return areCopyable(type.types);
  }
  if (!(type.flags & ts.TypeFlags.Object) || COPYABLE_CLASS_PATTERN.test(symbol?.name ?? '')) {
    return true;
  }
  const elementTypes = checker.getIndexInfosOfType(type).map((index) => index.type);
  if (checker.isArrayLikeType(type)) {
    return areCopyable(elementTypes);
  }
  const propertyTypes = type.getProperties().map((property) => checker.getTypeOfSymbol(property));
  return (
    !type.isClass() &&
    type.getCallSignatures().length === 0 &&
    areCopyable([...elementTypes, ...propertyTypes])
  );
}

/** Omits type annotations, which capture nothing. */
function listDescendants(node: ts.Node): ts.Node[] {
  const descendants: ts.Node[] = [];
  node.forEachChild((child) => {
    if (!ts.isTypeNode(child)) {
      descendants.push(child, ...listDescendants(child));
    }
  });
  return descendants;
}

function isInside(node: ts.Node, ancestor?: ts.Node): boolean {
  return ts.findAncestor(node, (candidate) => candidate === ancestor) !== undefined;
}

function getEnclosingFunction(node: ts.Node): ts.Node | undefined {
  return ts.findAncestor(node.parent, ts.isFunctionLike);
}

/** Null unless `identifier` is a capture that `worklet` cannot use. */
function describeCaptureProblem(
  checker: ts.TypeChecker,
  worklet: ts.FunctionLikeDeclaration,
  identifier: ts.Identifier,
): string | null {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  const binding = symbol?.declarations?.[0];
  const { Alias, Function, Variable } = ts.SymbolFlags;
  if (
    !symbol ||
    !(symbol.flags & (Alias | Function | Variable)) ||
    binding?.getSourceFile() !== worklet.getSourceFile() ||
    isInside(binding, worklet)
  ) {
    return null;
  }
  if (!isInside(identifier, worklet.body)) {
    return 'in a default parameter, which is evaluated before the closure is read';
  }
  // The plugin replaces the declaration of a worklet with a variable.
  const isHoisted = ts.isFunctionDeclaration(binding) && !isWorkletValue(checker, binding);
  const isInSameScope = getEnclosingFunction(binding) === getEnclosingFunction(worklet);
  if (isInSameScope && binding.pos > worklet.pos && !isHoisted) {
    return 'before its declaration';
  }
  if (ts.getCombinedNodeFlags(binding) & ts.NodeFlags.Let) {
    return 'although its copy does not follow assignments';
  }
  const declaration = getDeclaration(checker, symbol);
  const isUsable =
    listReferences(checker, worklet).some(isMainRuntimeCallback) ||
    isScheduledOnMainRuntime(identifier) ||
    isDeclaredIn(WORKLET_LIBRARY_PATTERN, declaration) ||
    isWorkletValue(checker, declaration) ||
    isCopyable(checker, checker.getTypeAtLocation(identifier));
  return isUsable ? null : 'although it is not plain data, a shared value or a worklet';
}

export function inspectWorklets(
  checker: ts.TypeChecker,
  file: ts.SourceFile,
): { workletCount: number; problems: string[] } {
  const worklets = listDescendants(file).filter((node) => isWorklet(checker, node));
  const problems: string[] = [];
  for (const worklet of worklets) {
    for (const identifier of listDescendants(worklet).filter(ts.isIdentifier)) {
      const problem = describeCaptureProblem(checker, worklet, identifier);
      if (problem !== null) {
        const { line } = file.getLineAndCharacterOfPosition(identifier.getStart());
        const location = `${relative('.', file.fileName)}:${line + 1}`;
        problems.push(`${location}: a worklet captures ${identifier.text} ${problem}`);
      }
    }
  }
  return { workletCount: worklets.length, problems };
}

export function createAppProgram(paths: readonly string[]): ts.Program {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  return ts.createProgram(paths, ts.parseJsonConfigFileContent(config, ts.sys, '.').options);
}

/** The bundle gives the number of worklets in each file, so none escapes the inspection. */
export function checkWorklets({ modules }: Bundle): string {
  const expectedCounts = new Map(
    modules
      .filter(({ path, code }) => path.startsWith('src/') && code.includes(WORKLET_MARKER))
      .map(({ path, code }) => [path, code.split(WORKLET_MARKER).length - 1]),
  );
  if (expectedCounts.size === 0) {
    throw new Error(`No module of the bundle contains "${WORKLET_MARKER}"`);
  }
  const program = createAppProgram([...expectedCounts.keys()]);
  const allProblems: string[] = [];
  let totalCount = 0;
  for (const [path, expectedCount] of expectedCounts) {
    const file = program.getSourceFile(path) as ts.SourceFile;
    const { workletCount, problems } = inspectWorklets(program.getTypeChecker(), file);
    allProblems.push(...problems);
    if (workletCount !== expectedCount) {
      allProblems.push(
        `${path}: found ${workletCount} worklets, expected ${expectedCount}. Give each a 'worklet' directive.`,
      );
    }
    totalCount += workletCount;
  }
  assertNoProblems(allProblems);
  return `${totalCount} in ${expectedCounts.size} files`;
}
