/** Returns the `values` that a form's `dirtyFields` marks as edited. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(entries) as Partial<Values>;
}
