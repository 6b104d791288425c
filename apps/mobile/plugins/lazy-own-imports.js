const path = require("node:path");

const SOURCES = path.dirname(require.resolve("../src/index.ts")) + path.sep;

/**
 * A Babel plugin that loads each of the app's own modules at its first use. Metro's inline requires
 * do that only without tree shaking. With it, they spare whatever leads to a library with side
 * effects, as all JSX does through NativeWind, and every screen would run before the first.
 * Imports of libraries stay as they are, so that they can still be shaken.
 */
module.exports = ({ types: t }) => {
  const isOwn = ({ source, specifiers }) =>
    /^(@\/|\.)/.test(source.value) &&
    specifiers.length > 0 &&
    specifiers.every((specifier) => t.isImportSpecifier(specifier));

  const valueOf = ({ source }, { imported }) =>
    t.memberExpression(
      t.callExpression(t.identifier("require"), [t.stringLiteral(source.value)]),
      t.cloneNode(imported),
    );

  function inline(declaration) {
    const uses = declaration.node.specifiers.flatMap((specifier) =>
      declaration.scope
        .getBinding(specifier.local.name)
        .referencePaths.map((reference) => ({ specifier, reference })),
    );
    // `export { name }` needs the binding itself.
    if (uses.some(({ reference }) => reference.parentPath.isExportSpecifier())) return;
    for (const { specifier, reference } of uses) {
      if (reference.parentPath.isObjectProperty()) reference.parent.shorthand = false;
      reference.replaceWith(valueOf(declaration.node, specifier));
    }
    declaration.remove();
  }

  return {
    name: "lazy-own-imports",
    // By now the other plugins have removed the types, and turned JSX into calls.
    post({ path: program, opts }) {
      if (!opts.filename?.startsWith(SOURCES)) return;
      program.scope.crawl();
      for (const statement of program.get("body")) {
        if (statement.isImportDeclaration() && isOwn(statement.node)) inline(statement);
      }
    },
  };
};
