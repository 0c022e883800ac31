import type { ImageRequireSource } from 'react-native';

export const PIN_IMAGE_SIZE = { width: 36, height: 44 };

export const PIN_IMAGES: Record<'public' | 'bonds' | 'waiting', ImageRequireSource> = {
  public: require('./public-pin.png'),
  bonds: require('./bonds-pin.png'),
  waiting: require('./waiting-pin.png'),
};
