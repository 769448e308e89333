import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from 'services/subscription';

export type StoredSetting<Value> = {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
};

/** An observable value that survives a reload. */
export function createStoredSetting<Value>(
  key: string,
  defaultValue: Value,
): StoredSetting<Value> {
  const storedJson = localStorage.getItem(key);
  let currentValue: Value =
    storedJson === null ? defaultValue : JSON.parse(storedJson);
  const listeners = new Set<() => void>();
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      localStorage.setItem(key, JSON.stringify(value));
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStoredSetting<Value>(setting: StoredSetting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
