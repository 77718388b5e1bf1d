import { StatusBar } from 'expo-status-bar';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { Image, Modal, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { HeaderBar } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';

const ZOOM_SCALE = 2.5;

type PhotoViewerProps = { uri: string; title: string; onRemove: () => void; onClose: () => void };

/** Shows a photo full screen. A button zooms it, because a ScrollView supports pinching only on iOS. */
export function PhotoViewer({ uri, title, onRemove, onClose }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const [isZoomed, setIsZoomed] = useState(false);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const scale = isZoomed ? ZOOM_SCALE : 1;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <SafeAreaView onAccessibilityEscape={onClose} style={styles.backdrop}>
          <HeaderBar>
            <IconButton icon={X} label="Close photo" onPress={onClose} />
            <AppText role="heading" variant="bodyStrong" color="onHero" style={styles.flexible}>
              {title}
            </AppText>
            <IconButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={isZoomed ? 'Zoom out' : 'Zoom in'}
              onPress={() => setIsZoomed(!isZoomed)}
            />
            <IconButton icon={Trash} variant="danger" label="Remove photo" onPress={onRemove} />
          </HeaderBar>
          <ScrollView
            maximumZoomScale={ZOOM_SCALE}
            onLayout={(event) => setViewport(event.nativeEvent.layout)}
            style={styles.flexible}
          >
            <ScrollView horizontal scrollEnabled={isZoomed}>
              <Image
                accessible
                aria-label="Photo of the receipt"
                source={{ uri }}
                resizeMode="contain"
                resizeMethod="scale"
                style={{ width: viewport.width * scale, height: viewport.height * scale }}
              />
            </ScrollView>
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  flexible: { flex: 1 },
}));
