const { globSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { createModules } = require('./modules');
const { createTracer, isWorkletFactory, keyOf } = require('./values');

const UI_THREAD_PACKAGES = /^(react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)$/;
const HANDS_TO_JS_THREAD = ['scheduleOnRN', 'runOnJS'];
const MAY_HOLD_WORKLETS = /worklet|reanimated|gesture-handler|keyboard-controller/;

// What a value that cannot be traced may be asked to do: be a shared value, Skia's native view API or a built-in.
const SAFE_METHODS = new Set([
  ...['get', 'set', 'modify', 'setJsiProperty'],
  ...[Array, String, Number, Map, Set].flatMap(({ prototype }) => Object.getOwnPropertyNames(prototype)),
]);

const isCalled = (use) => use.key === 'callee';
const isHandedBack = (use) => use.key === 0 && HANDS_TO_JS_THREAD.includes(use.parent.callee?.name);
const isMemberRead = (use) => use.key === 'object' && /MemberExpression$/.test(use.parent.type);

/** The plugin's own list of what a worklet captures, which is no use of those values. */
const isCaptureList = (list) =>
  list.isArrayExpression() && (isWorkletFactory(list.parentPath) || list.parent.left?.property?.name === '__closure');

/** A worklet copies what it captures as it is created, so what is declared further down is still undefined. */
function isCapturedTooSoon(capture) {
  const binding = capture.scope.getBinding(capture.node.name);
  return (
    binding?.path.isVariableDeclarator() &&
    binding.scope.getFunctionParent() === capture.scope.getFunctionParent() &&
    binding.path.node.start > capture.node.start
  );
}

/**
 * Finds the worklets of a project that would crash on a phone's UI thread. On the web and in Jest they run on the JS
 * thread, where the same code works.
 */
function checkWorklets(project) {
  const files = globSync('{app,src}/**/*.{ts,tsx}', { cwd: project })
    .filter((file) => !/__tests__|\.(web|d)\.tsx?$/.test(file))
    .map((file) => path.join(project, file));
  const modules = createModules(files, path.join(project, 'src'));
  const { trace, membersOf } = createTracer(modules);

  /** Follows one use of a captured value through `.members` to its end. */
  function faultsOfUse(use, values) {
    if (isMemberRead(use)) {
      const members = values.flatMap((value) => membersOf(value, keyOf(use.parent)));
      return faultsOfUse(use.parentPath, members);
    }
    if (isHandedBack(use)) return [];
    return values.flatMap(({ kind, name }) => {
      if (kind === 'plain') return `uses ${use}, which is not a worklet`;
      if (!isCalled(use)) return [];
      if (kind === 'package' && !UI_THREAD_PACKAGES.test(name)) return `calls ${use} of ${name}`;
      if (kind === 'unknown' && !SAFE_METHODS.has(keyOf(use.node))) return `calls ${use}, which may not be a worklet`;
      return [];
    });
  }

  function faultsOfWorklet(factory, file) {
    const [, ...captures] = factory.get('arguments.0.elements');
    return captures.flatMap((capture) => {
      const { name } = capture.node;
      if (isCapturedTooSoon(capture)) return `captures ${name} before it is declared`;
      const uses = factory.get('callee').scope.getBinding(name).referencePaths;
      const values = trace(capture, file);
      return uses.filter((use) => !isCaptureList(use.parentPath)).flatMap((use) => faultsOfUse(use, values));
    });
  }

  const faults = new Set();
  let worklets = 0;
  for (const file of files.filter((candidate) => MAY_HOLD_WORKLETS.test(readFileSync(candidate, 'utf8')))) {
    modules.programOf(file).traverse({
      CallExpression(call) {
        if (!isWorkletFactory(call)) return;
        worklets++;
        for (const fault of faultsOfWorklet(call, file)) faults.add(`${path.basename(file)}: a worklet ${fault}`);
      },
    });
  }
  return { worklets, faults: [...faults] };
}

module.exports = { checkWorklets };
