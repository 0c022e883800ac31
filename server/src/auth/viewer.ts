/** Whoever a request's session belongs to. */
export interface Viewer {
  id: string;
  onboarded: boolean;
  role: 'user' | 'moderator';
  status: 'active' | 'suspended';
  isPremium: boolean;
  tokenHash: Buffer;
}
