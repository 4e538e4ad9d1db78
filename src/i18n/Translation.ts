type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many';

/**
 * The keys that a translation of the English resource `Source` must have. For each `KEY_other`,
 * it may add the plural categories of its own language.
 */
export type Translation<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & {
  readonly [
    Key in keyof Source as Key extends `${infer Base}_other` ? `${Base}_${PluralCategory}` : never
  ]?: string;
};
