/** The code in the newest sign-in mail to that address. `mails` has the oldest first. */
export function latestCodeTo(
  email: string,
  mails: readonly { to: string; subject: string }[],
): string {
  const codes = mails.flatMap(
    ({ to, subject }) => (to === email && /\b\d{6}\b/.exec(subject)?.[0]) || [],
  );
  const code = codes.at(-1);
  if (!code) throw new Error(`No sign-in code has reached ${email}.`);
  return code;
}
