/** The address that the web app was opened at. */
export interface EntryLink {
  /** What follows `/app/`. */
  page: string;
  /** Its set-up token, invitation token or pairing code. */
  secret: string | null;
}
