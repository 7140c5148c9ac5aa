import { createContext, runInContext } from 'node:vm';

const hostValues = new WeakSet<object>();

/** Marks `value` as implemented in C++, so that it reaches a worklet by reference. */
export function markAsHostValue<Value extends object>(value: Value): Value {
  hostValues.add(value);
  return value;
}

/**
 * Returns `worklet` as a second runtime rebuilds it: from its code string and a copy of its closure,
 * by the rules of worklets-core's WKTJsiObjectWrapper.h. The runtime is empty apart from `globals`.
 */
export function rebuildInNewRuntime(worklet: unknown, globals: object = {}) {
  const context = createContext(globals);

  function copyFunction(source) {
    if (source.__initData === undefined) {
      return () => {
        throw new Error(`Function "${source.name}" lacks the 'worklet' directive.`);
      };
    }
    const rebuiltFunction = runInContext(`(${source.__initData.code}\n)`, context);
    const closure = copyValue(source.__closure);
    return (...args) => rebuiltFunction.apply({ __closure: closure }, args);
  }

  function copyValue(value) {
    if (value !== Object(value) || hostValues.has(value)) return value;
    if (typeof value === 'function') return copyFunction(value);
    if (Array.isArray(value)) return value.map(copyValue);
    // A typed array, Map or class instance loses its type here, as it does on a phone.
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyValue(item)]));
  }

  return copyValue(worklet);
}

/** A stand-in for worklets-core's `Worklets`, whose calls to the JavaScript thread are immediate. */
export const fakeWorklets = {
  createSharedValue: (value: unknown) => markAsHostValue({ value }),
  createRunOnJS: (callback) => markAsHostValue(async (...args) => callback(...args)),
};
