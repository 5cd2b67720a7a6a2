import {
  readLocalValue,
  saveLocalValue,
  type LocalValue,
} from '@poker-journal/storage/localValues';
import { useAction } from '../ui/useAction.ts';
import { useStoreQuery } from './queries.ts';
import { useStore } from './store.ts';

/** Returns the stored value, or undefined until its first read. */
export function useLocalValue<Value>(localValue: LocalValue<Value>): Value | undefined {
  return useStoreQuery({
    key: ['localValue', localValue.key],
    tables: ['local_values'],
    readData: (store) => readLocalValue(store, localValue),
  });
}

export function useSaveLocalValue<Value>(localValue: LocalValue<Value>): (value: Value) => void {
  const store = useStore();
  return useAction((value: Value) => saveLocalValue(store, localValue, value)).runOperation;
}
