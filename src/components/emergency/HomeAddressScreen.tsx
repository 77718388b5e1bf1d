import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { homeAddressPreference, type HomeAddress } from '../../services/preferences/homeAddressPreference';
import { usePreferenceQuery, useSavePreferenceMutation } from '../../services/preferences/preferenceQueries';
import { normalizeHomeAddress, validateHomeAddress } from '../../utils/emergency/homeAddress';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { useShowToast } from '../ui/ToastProvider';

const EMPTY_ADDRESS: HomeAddress = { street: '', postalCode: '', city: '' };

function HomeAddressForm(): ReactNode {
  const savedAddress = usePreferenceQuery(homeAddressPreference);
  const saveAddressMutation = useSavePreferenceMutation(homeAddressPreference);
  const showToast = useShowToast();
  const form = useSheetForm({
    initialValues: savedAddress ?? EMPTY_ADDRESS,
    validate: validateHomeAddress,
    onSave: (address) => saveAddressMutation.mutateAsync(normalizeHomeAddress(address)),
  });

  function removeAddress(): void {
    saveAddressMutation.mutate(null, {
      onSuccess() {
        form.finishForm();
        showToast({
          message: 'Address removed',
          action: { label: 'Undo', onPress: () => saveAddressMutation.mutate(savedAddress) },
        });
      },
    });
  }

  return (
    <FormSheet form={form} title="Your address">
      <AppText color="textMuted">Where you live or stay in Germany.</AppText>
      <TextField
        label="Street and house number"
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        {...form.getControlProps('street')}
      />
      <TextField
        label="Postal code"
        autoComplete="postal-code"
        inputMode="numeric"
        {...form.getControlProps('postalCode')}
      />
      <TextField
        label="Town"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        {...form.getControlProps('city')}
      />
      <AppText variant="secondary" color="textMuted">
        It’s kept on this phone, for emergency calls and as the sender of your letters.
      </AppText>
      {savedAddress && <Button label="Remove address" variant="danger" onPress={removeAddress} />}
    </FormSheet>
  );
}

export function HomeAddressScreen(): ReactNode {
  return useDatabaseStatus() === 'ready' ? <HomeAddressForm /> : <Redirect href="/emergency" />;
}
