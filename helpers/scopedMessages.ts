export interface Message {
  id: string;
  defaultMessage: string;
}

/** Gives each English text the id `<scope>.<key>`, under which `i18n/` translates it. */
export const defineScopedMessages = <Key extends string>(
  scope: string,
  englishTexts: Record<Key, string>,
): Record<Key, Message> => {
  const entries = Object.entries<string>(englishTexts).map(([key, text]) => [
    key,
    {id: `${scope}.${key}`, defaultMessage: text},
  ]);
  return Object.fromEntries(entries);
};
