import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useDependencies } from '../../services/dependencies';
import { getPhotoFilePath, hasPhotoFile } from '../../services/receipts/photoStorage';
import { radii } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { Banner } from '../ui/Banner';
import { Touchable } from '../ui/Touchable';
import { PhotoViewer } from './PhotoViewer';

type PhotoThumbnailProps = { photoPath: string; photoNumber: number; onRemove: () => void };

export function PhotoThumbnail({ photoPath, photoNumber, onRemove }: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  const { fileStore } = useDependencies();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (!hasPhotoFile(fileStore, photoPath)) {
    return (
      <View style={styles.fullWidth}>
        <Banner
          icon={ImageOff}
          title={`Photo ${photoNumber} is no longer on this phone.`}
          action={{ label: 'Remove it', onPress: onRemove }}
        />
      </View>
    );
  }
  const uri = fileStore.getUri(getPhotoFilePath(photoPath));
  return (
    <>
      <Touchable aria-label={`View photo ${photoNumber}`} onPress={() => setIsViewerOpen(true)}>
        <Image source={{ uri }} style={styles.thumbnail} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          uri={uri}
          title={`Photo ${photoNumber}`}
          onRemove={onRemove}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fullWidth: { width: '100%' },
  thumbnail: { width: 64, height: 84, borderRadius: radii.tile, borderWidth: 1, borderColor: colors.border },
}));
