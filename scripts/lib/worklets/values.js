// Traces an expression to what it holds. A value's kind is 'worklet', 'plain' (an ordinary function), 'package',
// 'members' (an object, array or namespace, with `membersNamed`) or 'unknown'.
const UNKNOWN = { kind: 'unknown' };

/** The plugin turns a worklet into `(function nameFactory([data, ...captured]) { … })([data, ...captured])`. */
const isWorkletFactory = (expression) =>
  expression.isCallExpression() &&
  expression.get('callee').isFunctionExpression() &&
  expression.node.callee.body.body.some(({ expression: line }) => line?.left?.property?.name === '__workletHash');

/** Undefined when the key is computed. */
const keyOf = ({ computed, key, property }) => (computed ? undefined : (key ?? property)?.name);

function createTracer({ programOf, locate }) {
  const packageValue = (name) => ({ kind: 'package', name });

  function exportsOf(specifier, importer, name) {
    const file = locate(specifier, importer);
    if (!file) return specifier.endsWith('.json') ? [UNKNOWN] : [packageValue(specifier)];
    return programOf(file)
      .get('body')
      .flatMap((statement) => {
        const source = statement.node.source?.value;
        if (statement.isExportAllDeclaration()) return exportsOf(source, file, name);
        if (statement.isExportDefaultDeclaration()) {
          return name === 'default' ? trace(statement.get('declaration'), file) : [];
        }
        if (!statement.isExportNamedDeclaration()) return [];
        const declared = Object.keys(statement.getOuterBindingIdentifiers()).map((local) => [local, local]);
        const listed = statement.node.specifiers.map(({ exported, local }) => [exported.name, local?.name]);
        return [...(statement.node.declaration ? declared : []), ...listed]
          .filter(([exported]) => name === undefined || exported === name)
          .flatMap(([, local]) =>
            source ? exportsOf(source, file, local) : traceBinding(statement.scope.getBinding(local), file),
          );
      });
  }

  function traceBinding(binding, file) {
    if (!binding || binding.kind === 'param') return [UNKNOWN];
    const { path } = binding;
    if (binding.kind === 'module') {
      const membersNamed = (name) => exportsOf(path.parent.source.value, file, name);
      if (path.isImportNamespaceSpecifier()) return [{ kind: 'members', membersNamed }];
      return membersNamed(path.node.imported?.name ?? 'default');
    }
    if (!path.isVariableDeclarator()) return trace(path, file);
    return path.get('id').isIdentifier() && path.node.init ? trace(path.get('init'), file) : [UNKNOWN];
  }

  const membersOf = (value, name) => (value.kind === 'members' ? value.membersNamed(name) : [value]);

  /** Every value that the expression may have. */
  function trace(expression, file) {
    const { node } = expression;
    if (isWorkletFactory(expression)) return [{ kind: 'worklet' }];
    if (expression.isFunction() || expression.isClass()) return [{ kind: 'plain' }];
    if (expression.isIdentifier()) return traceBinding(expression.scope.getBinding(node.name), file);
    if (expression.isObjectProperty()) return trace(expression.get('value'), file);
    if (expression.isConditionalExpression()) {
      return ['consequent', 'alternate'].flatMap((branch) => trace(expression.get(branch), file));
    }
    if (expression.isCallExpression() && node.callee.name === 'useCallback') {
      return trace(expression.get('arguments.0'), file);
    }
    if (expression.isMemberExpression()) {
      return trace(expression.get('object'), file).flatMap((value) => membersOf(value, keyOf(node)));
    }
    if (expression.isObjectExpression()) {
      const membersNamed = (name) =>
        expression.get('properties').flatMap((property) => {
          if (property.isSpreadElement()) {
            return trace(property.get('argument'), file).flatMap((value) => membersOf(value, name));
          }
          return name === undefined || keyOf(property.node) === name ? trace(property, file) : [];
        });
      return [{ kind: 'members', membersNamed }];
    }
    if (expression.isArrayExpression()) {
      const membersNamed = (name) => (name ? [] : expression.get('elements').flatMap((entry) => trace(entry, file)));
      return [{ kind: 'members', membersNamed }];
    }
    return [UNKNOWN];
  }

  return { trace, membersOf };
}

module.exports = { createTracer, isWorkletFactory, keyOf };
