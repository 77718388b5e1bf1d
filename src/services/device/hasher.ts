export type Hasher = {
  /** Returns the base64 SHA-512 hash of the UTF-8 bytes of `text`. */
  hashText(text: string): Promise<string>;
};
