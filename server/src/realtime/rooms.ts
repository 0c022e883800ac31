export const accountRoom = (profileId: string) => `account:${profileId}`;
export const sessionRoom = (tokenHash: Buffer) => `session:${tokenHash.toString('hex')}`;
