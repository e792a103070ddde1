import { StyleSheet, View } from 'react-native';

import type { PhotoSource } from '../../domain/photos';
import { Button } from '../ui/Button';
import { spacing } from '../ui/theme';

interface PhotoSourceButtonsProps {
  hasPhotos: boolean;
  isCapturing: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceButtons({ hasPhotos, isCapturing, onSelect }: PhotoSourceButtonsProps) {
  if (isCapturing) return <Button label="Preparing photos" variant="secondary" isLoading />;
  return (
    <View style={[styles.buttons, hasPhotos && styles.row]}>
      <Button
        label={hasPhotos ? 'Take another' : 'Take photo'}
        icon="camera"
        variant={hasPhotos ? 'tinted' : 'primary'}
        style={styles.button}
        onPress={() => onSelect('camera')}
      />
      <Button
        label={hasPhotos ? 'Library' : 'Choose from library'}
        icon="images-outline"
        variant="secondary"
        style={styles.button}
        onPress={() => onSelect('library')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
