import type { NativeStackNavigationOptions } from 'expo-router';

/** Screens draw their own headers. Every route in a `forms` directory opens as a sheet. */
export function getStackScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  // An explicit 'card' would open a tapped reminder's screen behind an open iOS sheet.
  return { headerShown: false, presentation: route.name.startsWith('forms/') ? 'modal' : undefined };
}
