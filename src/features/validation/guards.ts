/** Guards run for every stored record at launch, where a zod schema is too slow on Hermes. */
export type Guard = (value: unknown) => boolean;

export const isString: Guard = value => typeof value === 'string';

export const isNumber: Guard = value => typeof value === 'number';

export const isObject: Guard = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Accepts an object whose named fields pass their guards. Ignores other fields. */
export function createFieldGuard(guards: Record<string, Guard>): Guard {
  const names = Object.keys(guards);
  return value =>
    isObject(value) &&
    names.every(name => guards[name]((value as Record<string, unknown>)[name]));
}

export function createArrayGuard(isItem: Guard): Guard {
  return value => Array.isArray(value) && value.every(isItem);
}

export function createEnumGuard(values: readonly unknown[]): Guard {
  return value => values.includes(value);
}

export function createNullableGuard(guard: Guard): Guard {
  return value => value === null || guard(value);
}
