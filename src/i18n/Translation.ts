/** The keys of `Messages` with any text, less the plural forms that end in `OmittedSuffix`. */
export type Translation<Messages, OmittedSuffix extends string = never> = {
  [
    Key in keyof Messages as Key extends `${string}${OmittedSuffix}` ? never : Key
  ]: Messages[Key] extends string ? string : Translation<Messages[Key], OmittedSuffix>;
};
