import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import type { KeyEvent } from '../../utils/checklist/countdown';
import { PHASE_LABELS, STATUS_LABELS, type Phase, type Status } from '../../utils/checklist/household';
import type { RadioCardOption } from '../ui/RadioCards';

export const PHASE_OPTIONS: RadioCardOption<Phase>[] = [
  {
    value: 'incoming',
    label: PHASE_LABELS.incoming,
    description: 'Getting ready, or just landed',
    icon: PlaneLanding,
  },
  {
    value: 'settled',
    label: PHASE_LABELS.settled,
    description: 'Moved in, with renewals to keep up',
    icon: House,
  },
  {
    value: 'outbound',
    label: PHASE_LABELS.outbound,
    description: 'A PCS or the end of the job is ahead',
    icon: PlaneTakeoff,
  },
];

export const STATUS_OPTIONS: RadioCardOption<Status>[] = [
  {
    value: 'activeDuty',
    label: STATUS_LABELS.activeDuty,
    description: 'Any branch, on PCS orders',
    icon: Shield,
  },
  {
    value: 'civilian',
    label: STATUS_LABELS.civilian,
    description: 'GS and other appropriated-fund jobs',
    icon: Landmark,
  },
  {
    value: 'contractor',
    label: STATUS_LABELS.contractor,
    description: 'Employed by a company on a DoD contract',
    icon: Briefcase,
  },
  { value: 'naf', label: STATUS_LABELS.naf, description: 'MWR, FSS, lodging or the Exchange', icon: Store },
];

export const KEY_DATE_LABELS: Record<KeyEvent, string> = {
  arrival: 'Arrival date',
  departure: 'Departure date',
};
