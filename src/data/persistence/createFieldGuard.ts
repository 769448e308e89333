type FieldType = 'string' | 'number' | 'boolean' | 'object';

/**
 * Returns a check that a stored record has the given top-level fields.
 * It runs for every record at launch, where a full schema is too slow on Hermes.
 */
export function createFieldGuard(
  fieldTypes: Record<string, FieldType>,
): (value: unknown) => boolean {
  const fieldNames = Object.keys(fieldTypes);
  return value =>
    typeof value === 'object' &&
    value !== null &&
    fieldNames.every(name => {
      const field = (value as Record<string, unknown>)[name];
      return field !== null && typeof field === fieldTypes[name];
    });
}
