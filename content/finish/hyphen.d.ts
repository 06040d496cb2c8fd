declare module 'hyphen/*' {
  /** Puts a soft hyphen wherever the language's patterns allow a word to break. */
  export function hyphenateSync(text: string, options?: { exceptions: string[] }): string;
}
