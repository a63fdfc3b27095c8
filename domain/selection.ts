export const toggleId = (ids: string[], toggledId: string): string[] =>
  ids.includes(toggledId)
    ? ids.filter(id => id !== toggledId)
    : [...ids, toggledId];
