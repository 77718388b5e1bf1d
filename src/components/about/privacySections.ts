import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';

/** docs/privacy.md states the same facts for developers. Change both together. */
export const PRIVACY_SECTIONS = [
  {
    title: 'What’s stored',
    rows: [
      {
        icon: Smartphone,
        title: 'What you enter',
        subtitle: 'Your move, checklist, budget, receipts, photos, letters, dates, address and favorites.',
      },
      {
        icon: KeyRound,
        title: 'A random ID and a key',
        subtitle:
          'The ID tells your check-offs from your partner’s. The key seals Team Up and is never in a backup.',
      },
      {
        icon: CloudOff,
        title: 'Not in iCloud or Google backups',
        subtitle:
          'To change phones, save your own backup in Settings. An iPhone may back up the countdown and task titles that it keeps for widgets.',
      },
      {
        icon: LayoutGrid,
        title: 'A widget isn’t private',
        subtitle:
          'On Android, other apps can read the countdown and task titles while it’s on your home screen.',
      },
    ],
  },
  {
    title: 'What leaves the phone',
    rows: [
      {
        icon: Users,
        title: 'When you team up',
        subtitle:
          'Your move details, checklist, task notes and name pass through our server, sealed so only your two phones can read them. The server sees your IP address and each message’s time and size.',
      },
      {
        icon: RefreshCw,
        title: 'When the app checks for updates',
        subtitle:
          'About once a day it asks our server for newer tasks and guides. The server sees your IP address and the version you have.',
      },
      {
        icon: MapIcon,
        title: 'When you open the map',
        subtitle:
          'Map tiles load from Google, which sees your IP address and the area shown, and collects device and usage data.',
      },
      {
        icon: ScanLine,
        title: 'When you scan a code on Android',
        subtitle: 'The picture is read on the phone. Google’s scanner may send Google device and usage data.',
      },
      {
        icon: Share,
        title: 'When you share or open a link',
        subtitle:
          'Backups, exports and letters go only where you send them. Links and directions open in another app.',
      },
    ],
  },
  {
    title: 'Permissions, all optional',
    rows: [
      {
        icon: Camera,
        title: 'Camera and photos',
        subtitle: 'For receipts and the Team Up code. Photos are saved without their location.',
      },
      {
        icon: MapPin,
        title: 'Location',
        subtitle: 'Shows you on the map and sorts places by distance. It’s never saved.',
      },
      {
        icon: Bell,
        title: 'Notifications',
        subtitle: 'Reminders are scheduled on the phone, not sent by a server.',
      },
    ],
  },
];
