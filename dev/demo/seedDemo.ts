import type { Context } from '../../server/src/parts';

export async function seedDemo(_context: Context) {}
