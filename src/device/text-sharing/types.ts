/** Ways to hand a code or a link to another app. */
export interface TextSharing {
  /** Answers whether the clipboard took the text. */
  copy(text: string): Promise<boolean>;
  /** Opens the system's share sheet. Null in a browser that has none. */
  share: ((text: string) => Promise<unknown>) | null;
}
