import type {CaughtCode} from '../../stack/mailCatcher';

export async function fetchCaughtCodes(previewUrl = ''): Promise<CaughtCode[]> {
  const response = await fetch(`${previewUrl}/codes.json`);
  return (await response.json()) as CaughtCode[];
}

/** The server sends the mail before it replies, so the code is present once the request resolves. */
export function findCode(codes: CaughtCode[], email: string): string {
  const caughtCode = codes.find(item => item.email === email);
  if (!caughtCode) {
    throw new Error(`No sign-in code was mailed to ${email}`);
  }
  return caughtCode.code;
}
