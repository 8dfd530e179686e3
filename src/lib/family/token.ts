/** A link's token: 22 letters and digits, which is 131 bits and survives any messenger. */
export const TOKEN_LENGTH = 22;
export const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const TOKEN = `([${TOKEN_ALPHABET}]{${TOKEN_LENGTH}})`;
const ALONE = new RegExp(`^${TOKEN}$`);
const IN_ADDRESS = new RegExp(`(?:/f/|[?&]link=)${TOKEN}(?!\\w)`);

export function isToken(text: string): boolean {
  return ALONE.test(text);
}

/** The token in what was pasted: a link, its calendar's address, a whole message, or the token alone. */
export function findToken(pasted: string): string | undefined {
  const text = pasted.trim();
  return isToken(text) ? text : IN_ADDRESS.exec(text)?.[1];
}
