export const sumBy = <T>(
  items: readonly T[],
  getValue: (item: T) => number,
): number => items.reduce((total, item) => total + getValue(item), 0);

/** Replaces the item that has the id of `record`, or prepends `record`. */
export const upsertById = <T extends { id: string }>(
  items: readonly T[],
  record: T,
): T[] =>
  items.some(({ id }) => id === record.id)
    ? items.map((item) => (item.id === record.id ? record : item))
    : [record, ...items];

export const toggleMember = <T>(members: ReadonlySet<T>, member: T): Set<T> => {
  const nextMembers = new Set(members);
  if (!nextMembers.delete(member)) nextMembers.add(member);
  return nextMembers;
};

export const omitById = <T extends { id: string }>(
  items: readonly T[],
  omitted: readonly { id: string }[],
): T[] => {
  const omittedIds = new Set(omitted.map(({ id }) => id));
  return items.filter(({ id }) => !omittedIds.has(id));
};
