/** Something that the user should know about a stay or claim. `action.route` opens the form that resolves it. */
export type Notice = {
  kind:
    'extensionDue' | 'overLimit' | 'ceilingDrop' | 'ratesMissing' | 'exchangeRateMissing' | 'lodgingMissing';
  title: string;
  message?: string;
  action?: { label: string; route: string };
};
