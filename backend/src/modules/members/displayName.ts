/** The name of a member until someone enters one: the email's local part. */
export function deriveDisplayName(email: string): string {
  return email.slice(0, email.lastIndexOf('@'));
}

export function hasDerivedDisplayName({
  email,
  displayName,
}: {
  email: string;
  displayName: string;
}): boolean {
  return displayName === deriveDisplayName(email);
}
