/** Holds the database key, as 64 hex digits, outside the data directory. */
export interface KeyStore {
  /** Where the key is, in words for an error message. */
  readonly location: string;
  /** Resolves to null when no key is stored. */
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
  /** Moves the stored key to a name that ends in `suffix`, so that another one can be written. */
  archiveKey(suffix: string): Promise<void>;
}
