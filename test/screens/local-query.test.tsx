import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import type { Database } from '@/src/lib/database/database-driver';
import { patients } from '@/src/lib/database/tables';
import { StoreContext } from '@/src/shared/store/store-context';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

async function renderPatientQuery() {
  const account = { store: await createMemoryStore() };
  account.store.runTransaction((writer) => writer.saveRecord('patient', buildPatient()));
  const listPatients = jest.fn((database: Database, limit = 10) =>
    database.select().from(patients).limit(limit).all(),
  );
  const navigation = { isFocused: jest.fn(() => true), addListener: jest.fn() };
  const renderQuery = (...args) =>
    renderHook(() => useLocalQuery(listPatients, ...args), {
      wrapper: ({ children }: PropsWithChildren) => (
        <StoreContext value={account.store}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </StoreContext>
      ),
    });
  const saveRecord = (recordType, record) =>
    act(() => account.store.runTransaction((writer) => writer.saveRecord(recordType, record)));
  return { ...renderQuery(), renderQuery, account, navigation, listPatients, saveRecord };
}

it('returns the new value after a write to a table that it reads', async () => {
  const { result, saveRecord } = await renderPatientQuery();

  saveRecord('patient', buildPatient({ id: 'patient-2' }));

  expect(result.current).toHaveLength(2);
});

it('does not read again after a write to another table', async () => {
  const { listPatients, saveRecord } = await renderPatientQuery();

  saveRecord('clinician', buildClinician());

  expect(listPatients).toHaveBeenCalledTimes(1);
});

it("returns none of the previous store's records after the account changes", async () => {
  const { result, account, rerender } = await renderPatientQuery();

  account.store = await createMemoryStore();
  rerender({});

  expect(result.current).toEqual([]);
});

describe('a second component', () => {
  it('shares the value of a mounted one', async () => {
    const { listPatients, renderQuery } = await renderPatientQuery();

    expect(renderQuery().result.current).toHaveLength(1);
    expect(listPatients).toHaveBeenCalledTimes(1);
  });

  it('shares the value for equal object arguments', async () => {
    const { account } = await renderPatientQuery();
    const readRecordId = jest.fn((_database, key) => key.recordId);
    const renderQuery = () =>
      renderHook(() => useLocalQuery(readRecordId, { recordId: 'patient-1' }), {
        wrapper: ({ children }) => <StoreContext value={account.store}>{children}</StoreContext>,
      });
    renderQuery();

    expect(renderQuery().result.current).toBe('patient-1');
    expect(readRecordId).toHaveBeenCalledTimes(1);
  });

  it('reads its own value for other arguments', async () => {
    const { renderQuery } = await renderPatientQuery();

    expect(renderQuery(0).result.current).toEqual([]);
  });

  it('reads its own value from another store', async () => {
    const { account, renderQuery } = await renderPatientQuery();

    account.store = await createMemoryStore();
    account.store.runTransaction((writer) =>
      writer.saveRecord('patient', buildPatient({ id: 'patient-2' })),
    );

    expect(renderQuery().result.current).toMatchObject([{ id: 'patient-2' }]);
  });
});

describe('a write while the screen has no focus', () => {
  async function writeWithoutFocus() {
    const query = await renderPatientQuery();
    query.navigation.isFocused.mockReturnValue(false);
    query.saveRecord('patient', buildPatient({ id: 'patient-2' }));
    return query;
  }

  it('causes no read', async () => {
    const { listPatients } = await writeWithoutFocus();

    expect(listPatients).toHaveBeenCalledTimes(1);
  });

  it('is read by a component that mounts later', async () => {
    const { renderQuery } = await writeWithoutFocus();

    expect(renderQuery().result.current).toHaveLength(2);
  });

  it('is read at the next focus event', async () => {
    const { result, navigation } = await writeWithoutFocus();
    const [[, onFocus]] = navigation.addListener.mock.calls;

    navigation.isFocused.mockReturnValue(true);
    act(onFocus);

    expect(result.current).toHaveLength(2);
  });
});
