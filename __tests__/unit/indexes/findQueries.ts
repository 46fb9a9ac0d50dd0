import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { ROOT_DIRECTORY } from '../../../dev/paths';

/** A part that is not a string literal in the source is null. */
export interface SourceQuery {
  location: string;
  collection: string | null;
  filters: [field: string | null, operator: string | null][];
  orderBy: [field: string | null, direction?: string | null][];
}

const QUERY_METHODS = ['where', 'orderBy'];

function getLiteral(node) {
  return ts.isStringLiteral(node) ? node.text : null;
}

function getMethodName(node) {
  const isMethodCall =
    ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression);
  return isMethodCall ? node.expression.name.text : null;
}

/** Parses `getCollection(firestore, name).where(...).orderBy(...)` from its last call. */
function parseServerQuery(node, location) {
  if (!QUERY_METHODS.includes(getMethodName(node))) {
    return null;
  }
  const calls = { where: [], orderBy: [] };
  let current = node;
  while (getMethodName(current)) {
    calls[getMethodName(current)]?.unshift(
      current.arguments.slice(0, 2).map(getLiteral),
    );
    current = current.expression.expression;
  }
  if (
    !ts.isCallExpression(current) ||
    current.expression.getText() !== 'getCollection'
  ) {
    throw new Error(
      `The query at ${location} must be one chain from getCollection()`,
    );
  }
  return {
    collection: getLiteral(current.arguments[1]),
    filters: calls.where,
    orderBy: calls.orderBy,
  };
}

/** Parses a `RecordQuery` literal, to which the app adds an `ownerId` filter. */
function parseAppQuery(node, location) {
  if (!ts.isObjectLiteralExpression(node)) {
    return null;
  }
  const findProperty = name =>
    node.properties.find(property => property.name?.getText() === name);
  if (!['collection', 'filters', 'orderBy'].some(findProperty)) {
    return null;
  }
  const parseTuples = name =>
    findProperty(name)?.initializer.elements.map(tuple =>
      tuple.elements.slice(0, 2).map(getLiteral),
    ) ?? [];
  try {
    return {
      collection: getLiteral(findProperty('collection').initializer),
      filters: [['ownerId', '=='], ...parseTuples('filters')],
      orderBy: parseTuples('orderBy'),
    };
  } catch (cause) {
    throw new Error(
      `The query at ${location} must be one RecordQuery literal`,
      { cause },
    );
  }
}

function findQueries(directory, parseQuery): SourceQuery[] {
  const queries = [];
  const paths = readdirSync(join(ROOT_DIRECTORY, directory), {
    recursive: true,
  })
    .filter(name => /\.tsx?$/.test(name))
    .map(name => join(directory, name));
  for (const path of paths) {
    const text = readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
    const source = ts.createSourceFile(
      path,
      text,
      ts.ScriptTarget.Latest,
      true,
    );
    const visitNode = node => {
      const location = `${path}:${source.getLineAndCharacterOfPosition(node.pos).line + 1}`;
      const query = parseQuery(node, location);
      if (query) {
        queries.push({ ...query, location });
      } else {
        ts.forEachChild(node, visitNode);
      }
    };
    visitNode(source);
  }
  return queries;
}

export function findServerQueries() {
  return findQueries('functions/src', parseServerQuery);
}

export function findAppQueries() {
  return findQueries('src', parseAppQuery);
}
