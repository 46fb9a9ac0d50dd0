import { isEqual, orderBy } from 'es-toolkit';
import type {
  OwnerCollectionName,
  OwnerCollections,
} from '../../../core/records/collections';
import type { Backend, RecordQuery } from '../../../src/services/backend';

export type TestRecords = {
  [Name in OwnerCollectionName]?: OwnerCollections[Name][];
};

const OPERATORS = {
  '==': (value: unknown, operand: unknown) => value === operand,
  '>': (value: unknown, operand: unknown) => Number(value) > Number(operand),
  in: (value: unknown, operand: unknown) =>
    (operand as unknown[]).includes(value),
  'array-contains': (value: unknown, operand: unknown) =>
    (value as unknown[]).includes(operand),
};

/** Like Firestore, it reports asynchronously, and only while connected. */
export function createInMemoryDatabase() {
  const collections = new Map<string, Map<string, object>>();
  const listeners = new Set<() => void>();
  const errorByCollection = new Map<string, Error | null>();
  const readCountByCollection = new Map<string, number>();
  let isConnected = true;

  function getCollection<Name extends OwnerCollectionName>(name: Name) {
    collections.set(name, collections.get(name) ?? new Map());
    return collections.get(name) as Map<string, OwnerCollections[Name]>;
  }

  function getReadCount(name: OwnerCollectionName) {
    return readCountByCollection.get(name) ?? 0;
  }

  function runQuery<Name extends OwnerCollectionName>(
    query: RecordQuery<Name>,
  ) {
    const { filters = [], orderBy: sortOrder = [] } = query;
    const matches = [...getCollection(query.collection).values()].filter(
      record =>
        filters.every(([field, operator, operand]) =>
          OPERATORS[operator](record[field], operand),
        ),
    );
    return orderBy(
      matches,
      sortOrder.map(([field]) => field),
      sortOrder.map(([, direction]) => direction),
    ).slice(0, query.limit);
  }

  function notifyListeners() {
    setTimeout(() => {
      if (isConnected) {
        listeners.forEach(listener => listener());
      }
    });
  }

  const watchRecords: Backend['watchRecords'] = (query, onRecords, onError) => {
    let previousRecords: unknown;
    function deliverRecords() {
      const error = errorByCollection.get(query.collection);
      const records = runQuery(query);
      if (error) {
        listeners.delete(deliverRecords);
        onError(error);
      } else if (!isEqual(records, previousRecords)) {
        previousRecords = records;
        readCountByCollection.set(
          query.collection,
          getReadCount(query.collection) + records.length,
        );
        onRecords(records);
      }
    }
    listeners.add(deliverRecords);
    notifyListeners();
    return () => listeners.delete(deliverRecords);
  };

  return {
    watchRecords,
    getReadCount,
    getListenerCount: () => listeners.size,
    getRecord: <Name extends OwnerCollectionName>(name: Name, id: string) =>
      getCollection(name).get(id),
    /** Inserts or replaces by id. */
    putRecords(recordsByCollection: TestRecords) {
      for (const [name, records] of Object.entries(recordsByCollection)) {
        records.forEach(record =>
          getCollection(name as OwnerCollectionName).set(record.id, record),
        );
      }
      notifyListeners();
    },
    updateRecord<Name extends OwnerCollectionName>(
      name: Name,
      id: string,
      changes: Partial<OwnerCollections[Name]>,
    ) {
      getCollection(name).set(id, {
        ...getCollection(name).get(id)!,
        ...changes,
      });
      notifyListeners();
    },
    deleteRecord(name: OwnerCollectionName, id: string) {
      getCollection(name).delete(id);
      notifyListeners();
    },
    /** Fails every listener on the collection until called with null. */
    setReadError(name: OwnerCollectionName, error: Error | null) {
      errorByCollection.set(name, error);
      notifyListeners();
    },
    setConnected(value: boolean) {
      isConnected = value;
      notifyListeners();
    },
  };
}
