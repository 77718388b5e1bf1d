import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_PHOTOS_PER_RECEIPT } from '../../config/moneyLimits';
import type { PhotoSource } from '../../services/device/photoPicker';
import type { PickPhotoMutation } from '../../services/receipts/usePickPhotoMutation';
import { spacing } from '../../theme/dimensions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/form/Field';
import type { Option } from '../ui/options';
import { useSystemSettingsAction } from '../ui/useSystemSettingsAction';
import { PhotoThumbnail } from './PhotoThumbnail';

const SOURCE_OPTIONS: Option<PhotoSource>[] = [
  { value: 'camera', label: 'Take photo', icon: Camera },
  { value: 'library', label: 'Choose photo', icon: Images },
];

type PhotoFieldProps = {
  value: string[];
  onChange: (photoPaths: string[]) => void;
  errorMessage?: string;
  pickPhotoMutation: PickPhotoMutation;
};

export function PhotoField({
  value: photoPaths,
  onChange,
  errorMessage,
  pickPhotoMutation,
}: PhotoFieldProps): ReactNode {
  const settingsAction = useSystemSettingsAction();
  const isFull = photoPaths.length >= MAX_PHOTOS_PER_RECEIPT;
  const pendingSource = pickPhotoMutation.isPending ? pickPhotoMutation.variables : null;

  function pickPhoto(source: PhotoSource): void {
    Keyboard.dismiss();
    pickPhotoMutation.mutate(source);
  }

  return (
    <Field
      label="Photos"
      hint={isFull ? `A receipt holds up to ${MAX_PHOTOS_PER_RECEIPT} photos.` : undefined}
      errorMessage={errorMessage}
    >
      {photoPaths.length > 0 && (
        <View style={styles.row}>
          {photoPaths.map((photoPath, index) => (
            <PhotoThumbnail
              key={photoPath}
              photoPath={photoPath}
              photoNumber={index + 1}
              onRemove={() => onChange(photoPaths.filter((path) => path !== photoPath))}
            />
          ))}
        </View>
      )}
      {!isFull && (
        <View style={styles.row}>
          {SOURCE_OPTIONS.map(({ value: source, label, icon }) => (
            <Button
              key={source}
              label={label}
              icon={icon}
              variant="secondary"
              isBusy={pendingSource === source}
              isDisabled={pendingSource !== null}
              onPress={() => pickPhoto(source)}
              style={styles.button}
            />
          ))}
        </View>
      )}
      {pickPhotoMutation.data?.status === 'denied' && (
        <Banner
          icon={CameraOff}
          title="The camera is off for this app."
          message="Choose a photo instead, or save without one."
          action={settingsAction}
        />
      )}
      {pickPhotoMutation.data?.status === 'unavailable' && (
        <Banner icon={ImageOff} title="No new photo came through." message="Take or choose it again." />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
