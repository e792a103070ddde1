import { Image, type ImageProps } from 'expo-image';

import { useLocalPhotoSource } from '../../hooks/useLocalPhotoSource';

interface LocalPhotoProps {
  fileName: string;
  style: ImageProps['style'];
}

/** A photo that is not uploaded yet. It is hidden from screen readers: the text beside it describes it. */
export function LocalPhoto({ fileName, style }: LocalPhotoProps) {
  return <Image source={useLocalPhotoSource(fileName)} cachePolicy="memory" style={style} aria-hidden />;
}
