import indexFile from '../../../firestore.indexes.json';
import { findAppQueries, findServerQueries } from './findQueries';

// The emulator runs any query without an index; production refuses it.

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** Null when Firestore can serve the query from its automatic single-field indexes. */
function getRequiredIndex({ collection, filters, orderBy }) {
  const equalityFields = filters
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  // A range filter implies an ordering by its field.
  const directions = new Map(orderBy);
  for (const [field, operator] of filters) {
    if (!EQUALITY_OPERATORS.includes(operator) && !directions.has(field)) {
      directions.set(field, orderBy.at(-1)?.[1]);
    }
  }
  const orderedFields = [...directions].map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  const fields = [...equalityFields, ...orderedFields];
  return orderedFields.length > 0 && fields.length > 1
    ? { collectionGroup: collection, queryScope: 'COLLECTION', fields }
    : null;
}

const queries = [...findServerQueries(), ...findAppQueries()];
const compositeQueries = queries.filter(getRequiredIndex);

test.each(compositeQueries)(
  'the query at $location has its composite index',
  query => {
    expect(indexFile.indexes).toContainEqual(getRequiredIndex(query));
  },
);

test.each(indexFile.indexes)(
  'index %# on $collectionGroup is used by a query',
  index => {
    expect(compositeQueries.map(getRequiredIndex)).toContainEqual(index);
  },
);

test('no query uses a field that is exempt from indexing', () => {
  const exemptFields = indexFile.fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  const queriedFields = queries.flatMap(({ collection, filters, orderBy }) =>
    [...filters, ...orderBy].map(([field]) => `${collection}.${field}`),
  );
  expect(queriedFields.filter(field => exemptFields.includes(field))).toEqual(
    [],
  );
});

test('mark geometry is exempt from indexing', () => {
  expect(indexFile.fieldOverrides).toContainEqual({
    collectionGroup: 'annotations',
    fieldPath: 'geometry',
    indexes: [],
  });
});
