import type { ResizeOptions } from 'sharp';

export const within = (edge: number): ResizeOptions => ({
  width: edge,
  height: edge,
  fit: 'inside',
  withoutEnlargement: true,
});
