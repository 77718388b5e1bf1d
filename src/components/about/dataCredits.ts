type DataCredit = { subject: string; attribution: string; url?: string };

export const DATA_CREDITS: DataCredit[] = [
  {
    subject: 'Map points',
    attribution: '© OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { subject: 'Towns', attribution: 'GeoNames (CC BY 4.0)', url: 'https://www.geonames.org/' },
  {
    subject: 'Army posts',
    attribution:
      'VisualBases, visualbases.org (Karl-Heinz Peil, Friedens- und Zukunftswerkstatt e. V.), CC BY 4.0',
    url: 'https://acephali92.github.io/VisualBases/',
  },
  { subject: 'Train stations', attribution: 'Deutsche Bahn (CC BY 4.0)' },
  {
    subject: 'Hospitals and sights',
    attribution:
      'Wikipedia (CC BY-SA), the Lange Nacht der Wissenschaft map (MIT) and the Kaiserslautern heritage map',
  },
  { subject: 'Shipping offices', attribution: 'move.mil (US public domain)' },
  { subject: 'Holidays', attribution: 'Checked against date-holidays (CC BY-SA)' },
  { subject: 'Map tiles', attribution: 'Google' },
  {
    subject: 'Fonts and icons',
    attribution: 'Bricolage Grotesque and Public Sans (Open Font License), Lucide (ISC)',
  },
];
