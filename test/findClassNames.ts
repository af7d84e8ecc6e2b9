import ts from 'typescript';

const CLASS_HOLDER_PATTERN = /class_?(names?|es)$/i;

function isClassHolder(node: ts.Node): boolean {
  if (ts.isCallExpression(node)) return node.expression.getText() === 'clsx';
  const isNamed =
    ts.isJsxAttribute(node) ||
    ts.isPropertyAssignment(node) ||
    ts.isVariableDeclaration(node) ||
    ts.isBindingElement(node);
  return isNamed && CLASS_HOLDER_PATTERN.test(node.name.getText());
}

/** Returns the strings that `node` can evaluate to, leaving out conditions, keys and arguments. */
function findResultStrings(node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node)) return [node.text];
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(findResultStrings);
  if (ts.isPropertyAssignment(node)) return findResultStrings(node.initializer);
  if (ts.isElementAccessExpression(node) || ts.isTypeNode(node)) return [];
  if (ts.isCallExpression(node) && !isClassHolder(node)) return [];
  if (ts.isBinaryExpression(node) && node.operatorToken.getText() === '&&')
    return findResultStrings(node.right);
  return node.getChildren().flatMap(findResultStrings);
}

function findClassStrings(node: ts.Node): string[] {
  return isClassHolder(node) ? findResultStrings(node) : node.getChildren().flatMap(findClassStrings);
}

/** Returns the classes in `clsx` calls and in props and variables named like `className` or `CLASSES`. */
export function findClassNames(fileName: string, source: string): string[] {
  const sourceFile = ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true);
  return findClassStrings(sourceFile).flatMap((classString) => classString.match(/\S+/g) ?? []);
}
